import { type ReactNode, useId } from "react";
import { View } from "react-native";
import { Defs, Pattern, Rect, Svg } from "react-native-svg";

type Props = { tileWidth: number; tileHeight: number; children: ReactNode };

/** Fills its parent with the SVG shapes in `children`, and ignores touches. */
export const TiledPattern = ({ tileWidth, tileHeight, children }: Props) => {
  const patternId = useId();

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={tileWidth}
            height={tileHeight}
            patternUnits="userSpaceOnUse"
          >
            {children}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
};

import { View } from "react-native";
import { G, Path, Svg } from "react-native-svg";

import { type ColorName, COLORS } from "../../theme/tokens";
import type { FirearmType } from "../../types/records";

import { type ArtworkName, DRAWINGS } from "./drawings";

type Props = { name: ArtworkName | FirearmType; width: number; height: number; color?: ColorName };

/** The drawing keeps its proportions and is centred in `width` by `height`. */
export const Artwork = ({ name, width, height, color = "primary" }: Props) => {
  const drawing = DRAWINGS[name === "other" ? "target" : name];
  const scale = Math.min(width / drawing.width, height / drawing.height);
  // Small drawings get thicker strokes, so that no outline is thinner than a point.
  const strokeWidth = Math.max(2, 1 / scale);

  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
        <G fill="none" stroke={COLORS[color]} strokeLinejoin="round" strokeLinecap="round">
          <Path d={drawing.outlines.join(" ")} strokeWidth={strokeWidth * 3} strokeOpacity={0.1} />
          <G fill={COLORS[color]} fillOpacity={0.08} fillRule="evenodd" strokeWidth={strokeWidth}>
            {drawing.outlines.map((outline) => (
              <Path key={outline} d={outline} />
            ))}
          </G>
          <G strokeWidth={strokeWidth * 0.6} strokeOpacity={0.7}>
            <Path d={drawing.details.join(" ")} />
            {drawing.dashedDetail && (
              <Path
                d={drawing.dashedDetail.path}
                strokeDasharray={drawing.dashedDetail.dashArray}
              />
            )}
          </G>
        </G>
      </Svg>
    </View>
  );
};

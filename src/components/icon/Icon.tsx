import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { type ColorName, COLORS } from "../../theme/tokens";

import { ICON_PATHS, type IconName } from "./icon-paths";

type Props = { name: IconName; color?: ColorName; size?: number };

export const Icon = ({ name, color = "muted", size = 24 }: Props) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={COLORS[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);

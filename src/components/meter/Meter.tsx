import { View } from "react-native";
import {
  createAnimatedComponent,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from "react-native-reanimated";
import { Line, Svg } from "react-native-svg";

import { type ColorName, COLORS, TRANSITION_MS } from "../../theme/tokens";

const SEGMENT_COUNT = 26;
const SEGMENT_WIDTH = 9;
const GAP_WIDTH = 3;
const SEGMENT_PITCH = SEGMENT_WIDTH + GAP_WIDTH;
const TRACK_WIDTH = SEGMENT_COUNT * SEGMENT_PITCH - GAP_WIDTH;

const AnimatedLine = createAnimatedComponent(Line);

/** The meter looks empty only at 0 and full only from 1. */
const countFilledSegments = (ratio: number): number =>
  ratio <= 0 ? 0 : Math.max(1, Math.floor(Math.min(1, ratio) * SEGMENT_COUNT));

type Props = { ratio: number; color?: ColorName; height?: number };

/** Decorative: the text beside a meter must state its value. */
export const Meter = ({ ratio, color = "primary", height = 10 }: Props) => {
  const filledWidth = countFilledSegments(ratio) * SEGMENT_PITCH;
  const animatedWidth = useDerivedValue(() =>
    withTiming(filledWidth, { duration: TRANSITION_MS.long }),
  );
  const animatedProps = useAnimatedProps(() => ({ x2: animatedWidth.get() }));
  const lineProps = {
    y1: height / 2,
    y2: height / 2,
    strokeWidth: height,
    strokeDasharray: [SEGMENT_WIDTH, GAP_WIDTH],
  };

  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${TRACK_WIDTH} ${height}`}
        preserveAspectRatio="none"
      >
        <Line {...lineProps} x2={TRACK_WIDTH} stroke={COLORS.divider} />
        <AnimatedLine {...lineProps} animatedProps={animatedProps} stroke={COLORS[color]} />
      </Svg>
    </View>
  );
};

import { Canvas, DashPathEffect, Line } from "@shopify/react-native-skia";
import { useEffect } from "react";
import { View } from "react-native";
import { useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { Path, Svg } from "react-native-svg";

import { COLORS, TRANSITION_MS } from "../../theme/tokens";

const SEGMENT_COUNT = 19;
const SEGMENT_HEIGHT = 4;
const SEGMENT_GAP = 2;
const SEGMENT_PITCH = SEGMENT_HEIGHT + SEGMENT_GAP;
const BAR_WIDTH_RATIO = 0.74;

export const PLOT_HEIGHT = SEGMENT_COUNT * SEGMENT_PITCH;

const BASELINE_Y = PLOT_HEIGHT - SEGMENT_GAP;

type BarProps = { centerX: number; width: number; height: number; color: string };

const Bar = ({ centerX, width, height, color }: BarProps) => {
  const animatedHeight = useSharedValue(0);
  const top = useDerivedValue(() => ({ x: centerX, y: BASELINE_Y - animatedHeight.get() }));

  useEffect(() => {
    animatedHeight.set(withTiming(height, { duration: TRANSITION_MS.long }));
  }, [animatedHeight, height]);

  return (
    <Line p1={{ x: centerX, y: BASELINE_Y }} p2={top} color={color} strokeWidth={width}>
      <DashPathEffect intervals={[SEGMENT_HEIGHT, SEGMENT_GAP]} />
    </Line>
  );
};

type Props = { values: number[]; selectedIndex: number; width: number };

/** Draws only. The month buttons above it take the touches and serve screen readers. */
export const ChartBars = ({ values, selectedIndex, width }: Props) => {
  const columnWidth = width / values.length;
  const maxValue = Math.max(1, ...values);

  return (
    <View aria-hidden className="pointer-events-none absolute left-0 top-0">
      <Svg width={width} height={PLOT_HEIGHT} stroke={COLORS.divider}>
        <Path d={`M0 0.5 H${width} M0 ${PLOT_HEIGHT / 2} H${width}`} strokeDasharray="2 4" />
        <Path d={`M0 ${PLOT_HEIGHT - 0.5} H${width}`} />
      </Svg>
      <Canvas style={{ position: "absolute", width, height: PLOT_HEIGHT }}>
        {values.map((value, index) => (
          <Bar
            key={index}
            centerX={(index + 0.5) * columnWidth}
            width={columnWidth * BAR_WIDTH_RATIO}
            height={Math.ceil((value / maxValue) * SEGMENT_COUNT) * SEGMENT_PITCH}
            color={index === selectedIndex ? COLORS.primary : COLORS.chart}
          />
        ))}
      </Canvas>
    </View>
  );
};

import { useId } from "react";
import { Defs, Path, Pattern, Rect, Svg } from "react-native-svg";

import { COLORS } from "../../theme/tokens";

export const CHART_HEIGHT = 132;

const MARKER_SIZE = 8;
const TOP_Y = MARKER_SIZE / 2;
const BASELINE_Y = CHART_HEIGHT - MARKER_SIZE / 2;
const STRIPE_PITCH = 4;

const listRunningTotals = (values: number[]): number[] => {
  let total = 0;
  return values.map((value) => (total += value));
};

type Props = { values: number[]; selectedIndex: number; width: number };

/** Draws the running total of `values`, with each step in the middle of its column. */
export const RunningTotalPlot = ({ values, selectedIndex, width }: Props) => {
  const patternId = useId();
  const totals = listRunningTotals(values);
  const maxTotal = Math.max(1, ...totals);
  const getX = (index: number) =>
    MARKER_SIZE / 2 + ((index + 0.5) / values.length) * (width - MARKER_SIZE);
  const getY = (total: number) => BASELINE_Y - (total / maxTotal) * (BASELINE_Y - TOP_Y);

  const steps = totals.map((total, index) => `H${getX(index)} V${getY(total)}`);
  const linePath = `M0 ${BASELINE_Y} ${steps.join(" ")} H${width}`;
  const markerX = getX(selectedIndex);
  const markerY = getY(totals[selectedIndex] ?? 0);

  return (
    <Svg width={width} height={CHART_HEIGHT} fill="none">
      <Defs>
        <Pattern
          id={patternId}
          width={STRIPE_PITCH}
          height={STRIPE_PITCH}
          patternUnits="userSpaceOnUse"
        >
          <Rect width={STRIPE_PITCH} height={2} fill={COLORS.chart} fillOpacity={0.35} />
        </Pattern>
      </Defs>
      <Path
        d={`M0 ${TOP_Y} H${width} M0 ${getY(maxTotal / 2)} H${width}`}
        stroke={COLORS.divider}
        strokeDasharray="2 4"
      />
      <Path d={`M0 ${BASELINE_Y} H${width}`} stroke={COLORS.outline} />
      <Path d={`${linePath} V${BASELINE_Y} Z`} fill={`url(#${patternId})`} />
      <Path d={linePath} stroke={COLORS.primary} strokeWidth={6} strokeOpacity={0.12} />
      <Path d={linePath} stroke={COLORS.primary} strokeWidth={2} />
      <Path d={`M${markerX} ${markerY} V${BASELINE_Y}`} stroke={COLORS.foreground} />
      <Rect
        x={markerX - MARKER_SIZE / 2}
        y={markerY - MARKER_SIZE / 2}
        width={MARKER_SIZE}
        height={MARKER_SIZE}
        fill={COLORS.foreground}
      />
    </Svg>
  );
};

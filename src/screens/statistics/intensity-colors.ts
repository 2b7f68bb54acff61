import type { Intensity } from "../../domain/statistics/heat-map";
import { type ColorName, COLORS } from "../../theme/tokens";

// The low fill is translucent so that its text keeps a contrast above 4.5.
export const INTENSITY_COLORS: Record<Intensity, { fill: string; text: ColorName }> = {
  none: { fill: `${COLORS.divider}80`, text: "muted" },
  low: { fill: `${COLORS.outline}cc`, text: "foreground" },
  medium: { fill: COLORS.chart, text: "background" },
  high: { fill: COLORS.primary, text: "background" },
};

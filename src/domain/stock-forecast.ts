import { formatQuantity } from "../utils/format-number";

export const USAGE_WINDOW_DAYS = 90;

const DAYS_PER_MONTH = 30.4;
const DAYS_PER_YEAR = 365;

/** Returns null when the lot is empty or was not used in the last `USAGE_WINDOW_DAYS` days. */
export const estimateDaysLeft = (quantityOnHand: number, recentRounds: number): number | null =>
  quantityOnHand > 0 && recentRounds > 0
    ? Math.ceil((quantityOnHand * USAGE_WINDOW_DAYS) / recentRounds)
    : null;

export const formatDuration = (dayCount: number): string => {
  if (dayCount < 2 * DAYS_PER_MONTH) {
    return formatQuantity(dayCount, "day");
  }
  return dayCount < 2 * DAYS_PER_YEAR
    ? formatQuantity(Math.round(dayCount / DAYS_PER_MONTH), "month")
    : formatQuantity(Math.round(dayCount / DAYS_PER_YEAR), "year");
};

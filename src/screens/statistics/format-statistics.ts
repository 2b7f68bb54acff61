import type { CostTotal } from "../../domain/cost";
import { getEpochDay } from "../../domain/statistics/activity";
import type { BucketUnit } from "../../domain/statistics/buckets";
import type { ActivityBucket } from "../../types/statistics";
import type { TimeRange } from "../../types/views";
import { formatDate } from "../../utils/format-date";
import { formatQuantity, formatRounds, UNKNOWN_VALUE } from "../../utils/format-number";
import { formatMoney } from "../../utils/money";

/** A trailing plus marks a total that leaves out unpriced parts. */
export const formatCost = ({ amount, isPartial }: CostTotal, currency: string): string =>
  amount === null ? UNKNOWN_VALUE : `${formatMoney(amount, currency)}${isPartial ? "+" : ""}`;

/** Never rounds a part to 0% or to 100%. */
export const formatShare = (part: number, total: number): string => {
  const percent = (part / total) * 100;
  if (percent > 0 && percent < 1) {
    return "<1%";
  }
  return `${part < total ? Math.min(99, Math.round(percent)) : 100}%`;
};

export const formatBucketRange = ({ start, end }: TimeRange, unit: BucketUnit): string => {
  const lastInstant = end - 1;
  if (unit === "day" || unit === "week") {
    return getEpochDay(start) === getEpochDay(lastInstant)
      ? formatDate(start)
      : `${formatDate(start, "monthAndDay")} – ${formatDate(lastInstant, "monthAndDay")}`;
  }
  const lastMonth = formatDate(lastInstant, "monthAndYear");
  return formatDate(start, "monthAndYear") === lastMonth
    ? lastMonth
    : `${formatDate(start, "month")} – ${lastMonth}`;
};

export const listMonthDetails = ({ days, rounds }: ActivityBucket): string[] =>
  days.length === 0
    ? ["No range days"]
    : [formatQuantity(days.length, "range day"), formatRounds(rounds)];

export const describeMonth = (month: ActivityBucket): string =>
  `${formatDate(month.start, "longMonthAndYear")}: ${listMonthDetails(month).join(", ")}`;

/** At most four characters up to 999,999, to fit a calendar cell. */
export const formatShortCount = (count: number): string =>
  count < 10_000 ? String(count) : `${Math.floor(count / 1_000)}k`;

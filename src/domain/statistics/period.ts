import { subMonths } from "date-fns/subMonths";

import type { StatisticsPeriod, Timestamp } from "../../types/records";
import type { RangeDay } from "../../types/statistics";
import type { TimeRange } from "../../types/views";
import { getMonthRange } from "../date-rules";

import { getDayRange } from "./buckets";

// Four-digit years, so that the bounds also compare correctly as date strings.
const ALL_TIME: TimeRange = {
  start: Date.parse("0001-01-02T00:00:00Z"),
  end: Date.parse("9999-12-30T00:00:00Z"),
};

/** A period is whole local months up to the current one, like the chart on the Sessions tab. */
export const getPeriodRange = (period: StatisticsPeriod, now: Timestamp): TimeRange => {
  if (period === "allTime") {
    return ALL_TIME;
  }
  const monthCounts = {
    threeMonths: 3,
    sixMonths: 6,
    twelveMonths: 12,
    yearToDate: new Date(now).getMonth() + 1,
  };
  return {
    start: getMonthRange(subMonths(now, monthCounts[period] - 1)).start,
    end: getMonthRange(now).end,
  };
};

/**
 * The part of `periodRange` that is drawn. It leaves out the months before `historyStart`, and ends
 * today or with a session that is dated ahead.
 */
export const getDisplayRange = (
  periodRange: TimeRange,
  historyStart: Timestamp | null,
  days: RangeDay[],
  now: Timestamp,
): TimeRange => ({
  start: Math.max(periodRange.start, getMonthRange(historyStart ?? now).start),
  end: getDayRange(Math.max(now, days.at(-1)?.startedAt ?? now)).end,
});

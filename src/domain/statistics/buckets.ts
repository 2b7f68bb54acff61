import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { startOfDay } from "date-fns/startOfDay";

import type { Timestamp } from "../../types/records";
import type { ActivityBucket, RangeDay } from "../../types/statistics";
import type { TimeRange } from "../../types/views";
import { sumBy } from "../../utils/collections";
import { sumRounds } from "../session";

import { hasSessions } from "./activity";
import { getWeekdayIndex } from "./week";

export type BucketUnit = "day" | "week" | "month" | "quarter" | "year";

/** Each limit keeps a chart under about 120 buckets. A longer range is drawn by year. */
const UNIT_LIMITS = [
  { unit: "day", maxDayCount: 92 },
  { unit: "week", maxDayCount: 366 },
  { unit: "month", maxDayCount: 5 * 366 },
  { unit: "quarter", maxDayCount: 30 * 366 },
] as const;

export const selectBucketUnit = ({ start, end }: TimeRange): BucketUnit => {
  const dayCount = differenceInCalendarDays(end, start);
  return UNIT_LIMITS.find(({ maxDayCount }) => dayCount <= maxDayCount)?.unit ?? "year";
};

const getNextBucketStart = (instant: Timestamp, unit: BucketUnit): Date => {
  const date = new Date(instant);
  const year = date.getFullYear();
  const month = date.getMonth();
  switch (unit) {
    case "day":
      return new Date(year, month, date.getDate() + 1);
    case "week":
      return new Date(year, month, date.getDate() + 7 - getWeekdayIndex(date));
    case "month":
      return new Date(year, month + 1);
    case "quarter":
      return new Date(year, month + 3 - (month % 3));
    case "year":
      return new Date(year + 1, 0);
  }
};

export const getDayRange = (instant: Timestamp): TimeRange => ({
  start: startOfDay(instant).getTime(),
  end: getNextBucketStart(instant, "day").getTime(),
});

/** Covers `range` without gaps, empty buckets included. `days` must be sorted and within it. */
export const groupDaysIntoBuckets = (
  days: RangeDay[],
  range: TimeRange,
  unit: BucketUnit,
): ActivityBucket[] => {
  const buckets: ActivityBucket[] = [];
  let start = range.start;
  let dayIndex = 0;
  while (start < range.end) {
    const end = Math.min(getNextBucketStart(start, unit).getTime(), range.end);
    const firstDayIndex = dayIndex;
    while ((days[dayIndex]?.startedAt ?? Infinity) < end) {
      dayIndex += 1;
    }
    const bucketDays = days.slice(firstDayIndex, dayIndex);
    buckets.push({
      start,
      end,
      days: bucketDays,
      rounds: sumRounds(bucketDays),
      sessionCount: sumBy(bucketDays, (day) => day.sessionCount),
    });
    start = end;
  }
  return buckets;
};

/** Returns the bucket with a session whose index is closest to `targetIndex`. */
export const findNearestActiveBucket = (
  buckets: ActivityBucket[],
  targetIndex: number,
): ActivityBucket | undefined =>
  buckets
    .map((bucket, index) => ({ bucket, distance: Math.abs(index - targetIndex) }))
    .filter(({ bucket }) => hasSessions(bucket))
    .sort((first, second) => first.distance - second.distance)[0]?.bucket;

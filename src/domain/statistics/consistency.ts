import type { Timestamp } from "../../types/records";
import type { ActivityBucket, RangeDay } from "../../types/statistics";
import { sumRounds } from "../session";

import { hasSessions } from "./activity";

export type Consistency = {
  /** In calendar days between consecutive range days. Both are null with only one range day. */
  medianGap: number | null;
  longestGap: number | null;
  roundsPerMonth: number;
  busiestMonthStart: Timestamp;
};

const listSortedGaps = (days: RangeDay[]): Uint32Array => {
  const gaps = days.map((day, index) => day.epochDay - (days[index - 1] ?? day).epochDay).slice(1);
  return new Uint32Array(gaps).sort();
};

const getRoundedMedian = (sortedValues: Uint32Array): number | null => {
  const middleIndex = (sortedValues.length - 1) / 2;
  const lower = sortedValues[Math.floor(middleIndex)];
  const upper = sortedValues[Math.ceil(middleIndex)];
  return lower === undefined || upper === undefined ? null : Math.round((lower + upper) / 2);
};

/** `days` must not be empty, and `months` must be its monthly buckets. */
export const getConsistency = (days: RangeDay[], months: ActivityBucket[]): Consistency => {
  const gaps = listSortedGaps(days);
  const monthCount = months.length - months.findIndex(hasSessions);
  const busiestMonth = months.reduce((busiest, month) =>
    month.rounds >= busiest.rounds ? month : busiest,
  );
  return {
    medianGap: getRoundedMedian(gaps),
    longestGap: gaps[gaps.length - 1] ?? null,
    roundsPerMonth: Math.round(sumRounds(months) / monthCount),
    busiestMonthStart: busiestMonth.start,
  };
};

import {
  findFirstSessionStart,
  getSessionSeries,
  listLotUsage,
} from "../../database/statistics-queries";
import {
  type ActivitySummary,
  groupSessionsByDay,
  summarizeActivity,
} from "../../domain/statistics/activity";
import {
  type BucketUnit,
  groupDaysIntoBuckets,
  selectBucketUnit,
} from "../../domain/statistics/buckets";
import { type Consistency, getConsistency } from "../../domain/statistics/consistency";
import { getIntensityThresholds, type IntensityThresholds } from "../../domain/statistics/heat-map";
import { getDisplayRange } from "../../domain/statistics/period";
import { rankCalibers, type RankedTotal, rankFirearms } from "../../domain/statistics/rankings";
import type { SqlExecutor } from "../../types/adapters";
import type { Timestamp } from "../../types/records";
import type { ActivityBucket, FirearmIdentity, StatisticsScope } from "../../types/statistics";
import type { TimeRange } from "../../types/views";

export type Timeline = { unit: BucketUnit; buckets: ActivityBucket[] };

export type HeatMap = { months: ActivityBucket[]; thresholds: IntensityThresholds };

export type Rankings = { firearms: RankedTotal[]; calibers: RankedTotal[] };

export type ActivityReport = {
  range: TimeRange;
  summary: ActivitySummary;
  timeline: Timeline;
  heatMap: HeatMap;
  consistency: Consistency;
  rankings: Rankings;
};

/** Resolves with every figure that derives from sessions, or with null when `scope` has none. */
export const loadActivityReport = async (
  sql: SqlExecutor,
  scope: StatisticsScope,
  firearms: FirearmIdentity[],
  now: Timestamp,
): Promise<ActivityReport | null> => {
  const sessions = await getSessionSeries(sql, scope);
  const sessionCount = sessions.startTimes.length;
  if (sessionCount === 0) {
    return null;
  }
  const usage = await listLotUsage(sql, scope);
  const days = groupSessionsByDay(sessions);
  const historyStart = await findFirstSessionStart(sql, scope.firearmId);
  const range = getDisplayRange(scope, historyStart, days, now);
  const unit = selectBucketUnit(range);
  const months = groupDaysIntoBuckets(days, range, "month");
  return {
    range,
    summary: summarizeActivity(usage, sessionCount),
    timeline: { unit, buckets: groupDaysIntoBuckets(days, range, unit) },
    heatMap: { months, thresholds: getIntensityThresholds(days) },
    consistency: getConsistency(days, months),
    rankings: { firearms: rankFirearms(usage, firearms), calibers: rankCalibers(usage) },
  };
};

import type { Firearm, Timestamp } from "./records";
import type { TimeRange } from "./views";

/** A null `firearmId` selects every firearm. */
export type StatisticsScope = TimeRange & { firearmId: string | null };

/** Both arrays have one element for each session, oldest first. */
export type SessionSeries = { startTimes: Timestamp[]; roundCounts: number[] };

export type Activity = { rounds: number; sessionCount: number };

/** A local calendar day with a session. `startedAt` is the start of its first session. */
export type RangeDay = Activity & { epochDay: number; startedAt: Timestamp };

export type ActivityBucket = Activity & TimeRange & { days: RangeDay[] };

export type FirearmIdentity = Pick<
  Firearm,
  "id" | "nickname" | "make" | "model" | "caliber" | "type" | "disposition"
>;

/** The rounds that one firearm fired from one lot, or from no tracked lot. */
export type LotUsage = {
  firearmId: string;
  caliber: string;
  rounds: number;
  costPerRound: number | null;
};

/** By lot id. The key is nullable because a line's `lotId` is. */
export type CostsPerRound = Map<string | null, number | null>;

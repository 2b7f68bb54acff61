import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import type { Timestamp } from "../../types/records";
import type { Activity, LotUsage, RangeDay, SessionSeries } from "../../types/statistics";
import { sumBy } from "../../utils/collections";
import { type CostTotal, getRoundsCost, sumCosts } from "../cost";
import { sumRounds } from "../session";

export type ActivitySummary = Activity & {
  roundsPerSession: number;
  firedCost: CostTotal;
  costPerSession: CostTotal;
  /** In hundredths, not rounded, over the priced rounds. */
  costPerRound: number | null;
  pricedRounds: number;
};

/** Counts local calendar days from 1 January 1970, so a difference ignores clock changes. */
export const getEpochDay = (instant: Timestamp): number => {
  const offsetMs = new Date(instant).getTimezoneOffset() * millisecondsInMinute;
  return Math.floor((instant - offsetMs) / millisecondsInDay);
};

export const groupSessionsByDay = ({ startTimes, roundCounts }: SessionSeries): RangeDay[] => {
  const days: RangeDay[] = [];
  let day: RangeDay | undefined;
  startTimes.forEach((startedAt, index) => {
    const rounds = roundCounts[index] ?? 0;
    const epochDay = getEpochDay(startedAt);
    if (day?.epochDay === epochDay) {
      day.rounds += rounds;
      day.sessionCount += 1;
    } else {
      day = { epochDay, startedAt, rounds, sessionCount: 1 };
      days.push(day);
    }
  });
  return days;
};

export const hasSessions = (activity: Activity): boolean => activity.sessionCount > 0;

/** `sessionCount` must be at least 1. */
export const summarizeActivity = (usage: LotUsage[], sessionCount: number): ActivitySummary => {
  const rounds = sumRounds(usage);
  const pricedRounds = sumRounds(usage.filter((row) => row.costPerRound !== null));
  const costs = usage.map((row) => getRoundsCost(row.rounds, row.costPerRound));
  return {
    rounds,
    sessionCount,
    roundsPerSession: Math.round(rounds / sessionCount),
    firedCost: sumCosts(costs),
    costPerSession: sumCosts(costs.map((cost) => (cost === null ? null : cost / sessionCount))),
    costPerRound: pricedRounds > 0 ? sumBy(costs, (cost) => cost ?? 0) / pricedRounds : null,
    pricedRounds,
  };
};

import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { Timestamp } from "../types/records";
import type { ReminderWithHistory } from "../types/views";
import { parseDateString, toDateString } from "../utils/dates";

const DUE_SOON_ROUNDS = 100;
const DUE_SOON_DAYS = 7;

/** Most urgent first. "due" is exactly at the interval, and "overdue" past it. */
const STATES = ["overdue", "due", "dueSoon", "upcoming", "paused"] as const;

export type ReminderState = (typeof STATES)[number];

export type ReminderProgress = { unit: "round" | "day"; elapsed: number; interval: number };

export type ReminderStatus = {
  reminder: ReminderWithHistory;
  state: ReminderState;
  /** One entry for each interval that the reminder has, the most urgent first. */
  progress: ReminderProgress[];
  /** The share of the most urgent interval that has elapsed. */
  ratio: number;
};

const getRatio = ({ elapsed, interval }: ReminderProgress): number => elapsed / interval;

const getProgressState = ({ unit, elapsed, interval }: ReminderProgress): ReminderState => {
  if (elapsed >= interval) {
    return elapsed === interval ? "due" : "overdue";
  }
  // Without the first condition, a short interval would be due soon right after it was done.
  const isSoon =
    elapsed > 0 && interval - elapsed <= (unit === "round" ? DUE_SOON_ROUNDS : DUE_SOON_DAYS);
  return isSoon ? "dueSoon" : "upcoming";
};

type Urgency = Pick<ReminderStatus, "state" | "ratio">;

const getUrgency = (progress: ReminderProgress): Urgency => ({
  state: getProgressState(progress),
  ratio: getRatio(progress),
});

export const compareUrgency = (first: Urgency, second: Urgency): number =>
  STATES.indexOf(first.state) - STATES.indexOf(second.state) || second.ratio - first.ratio;

const getStartDate = (reminder: ReminderWithHistory): Date =>
  parseDateString(
    reminder.lastDoneAt ?? reminder.acquiredOn ?? toDateString(reminder.firearmCreatedAt),
  );

export const getDueDate = (reminder: ReminderWithHistory): Date | null =>
  reminder.everyDays === null ? null : addDays(getStartDate(reminder), reminder.everyDays);

export const getReminderStatus = (
  reminder: ReminderWithHistory,
  now: Timestamp,
): ReminderStatus => {
  const progress: ReminderProgress[] = [];
  if (reminder.everyRounds !== null) {
    progress.push({
      unit: "round",
      elapsed: reminder.roundsSinceLast,
      interval: reminder.everyRounds,
    });
  }
  if (reminder.everyDays !== null) {
    const elapsed = differenceInCalendarDays(now, getStartDate(reminder));
    progress.push({ unit: "day", elapsed, interval: reminder.everyDays });
  }
  progress.sort((first, second) => compareUrgency(getUrgency(first), getUrgency(second)));

  const [mostUrgent] = progress;
  return {
    reminder,
    progress,
    state: reminder.active && mostUrgent ? getProgressState(mostUrgent) : "paused",
    ratio: mostUrgent ? getRatio(mostUrgent) : 0,
  };
};

export const isDue = ({ state }: ReminderStatus): boolean => state === "overdue" || state === "due";

export const needsAttention = (status: ReminderStatus): boolean =>
  isDue(status) || status.state === "dueSoon";

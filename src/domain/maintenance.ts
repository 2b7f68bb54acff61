import { endOfDay } from "date-fns/endOfDay";

import type {
  DateString,
  MaintenanceEvent,
  MaintenanceKind,
  ReminderRule,
  Timestamp,
} from "../types/records";
import { parseDateAndTime, parseDateString, toDateString, toTimeString } from "../utils/dates";
import { UserFacingError } from "../utils/errors";

import { assertNotInFuture } from "./date-rules";

export const MAINTENANCE_KIND_LABELS: Record<MaintenanceKind, string> = {
  cleaning: "Cleaning",
  inspection: "Inspection",
  repair: "Repair",
  partReplacement: "Part replacement",
  other: "Other",
};

/** The kind as the subject of a sentence, such as "Cleaning is now due". */
export const getKindSubject = (kind: MaintenanceKind): string =>
  kind === "other" ? "Maintenance" : MAINTENANCE_KIND_LABELS[kind];

export const getPartKey = (part: string | null): string | null =>
  part?.trim().toLowerCase() || null;

type Work = Pick<ReminderRule, "kind" | "part">;

/** Whether `event` resets `reminder`, unless the owner unticks it. */
export const matchesReminder = (event: Work, reminder: Work): boolean =>
  event.kind === reminder.kind &&
  (reminder.part === null || getPartKey(reminder.part) === getPartKey(event.part));

// Every zone's day ends a millisecond before a quarter hour, so this also holds after travelling.
const QUARTER_HOUR_MS = 15 * 60_000;
const isEndOfDay = (instant: Timestamp): boolean => (instant + 1) % QUARTER_HOUR_MS === 0;

/** Returns `HH:mm`, or null for an event that is placed at the end of its day. */
export const getEventTime = ({ performedAt }: MaintenanceEvent): string | null =>
  isEndOfDay(performedAt) ? null : toTimeString(performedAt);

/** Places an event among its day's sessions. Throws when that is in the future. */
export const resolvePerformedAt = (
  { date, time }: { date: DateString; time: string | null },
  saved: MaintenanceEvent | null,
  now: Timestamp,
): Timestamp => {
  if (saved?.date === date && getEventTime(saved) === time) {
    return saved.performedAt;
  }
  assertNotInFuture({ field: "date", date }, now);
  if (time === null) {
    return date === toDateString(now) ? now : endOfDay(parseDateString(date)).getTime();
  }

  const performedAt = parseDateAndTime(date, time).getTime();
  if (performedAt > now) {
    throw new UserFacingError(`performedAt=${performedAt} is after now=${now}`, {
      field: "time",
      userMessage: "The time can't be in the future",
    });
  }
  return performedAt;
};

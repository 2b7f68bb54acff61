import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { startOfMonth } from "date-fns/startOfMonth";

import type { DateString, Timestamp } from "../types/records";
import type { TimeRange } from "../types/views";
import { toDateString } from "../utils/dates";
import { UserFacingError } from "../utils/errors";

export const getLatestSessionStart = (now: Timestamp): Timestamp => addDays(now, 1).getTime();

export const assertSessionStartAllowed = (startedAt: Timestamp, now: Timestamp): void => {
  if (startedAt > getLatestSessionStart(now)) {
    throw new UserFacingError(`startedAt=${startedAt} is more than one day after now=${now}`, {
      field: "startedAt",
      userMessage: "A session can be at most one day ahead",
    });
  }
};

type DateChange = { field: string; date: DateString | null; savedDate?: DateString | null };

/** An unchanged date passes: it may have been saved in a time zone that is a day ahead. */
export const assertNotInFuture = ({ field, date, savedDate }: DateChange, now: Timestamp): void => {
  const today = toDateString(now);
  if (date !== null && date !== savedDate && date > today) {
    throw new UserFacingError(`${field}=${date} is after today=${today}`, {
      field,
      userMessage: "The date can't be in the future",
    });
  }
};

export const getMonthRange = (instant: Date | Timestamp): TimeRange => {
  const start = startOfMonth(instant);
  return { start: start.getTime(), end: startOfMonth(addMonths(start, 1)).getTime() };
};

/** Returns `monthCount` local calendar months, oldest first, ending with the month of `now`. */
export const listRecentMonths = (now: Timestamp, monthCount: number): TimeRange[] =>
  Array.from({ length: monthCount }, (_, index) =>
    getMonthRange(addMonths(now, index + 1 - monthCount)),
  );

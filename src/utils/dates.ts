import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** Returns the local calendar date of `instant` as `YYYY-MM-DD`. */
export const toDateString = (instant: Date | number): string => lightFormat(instant, "yyyy-MM-dd");

/** Returns the local start of the day that `dateString` names. */
export const parseDateString = (dateString: string): Date => parseISO(dateString);

/** Returns the local time of `instant` as `HH:mm`. */
export const toTimeString = (instant: Date | number): string => lightFormat(instant, "HH:mm");

export const parseDateAndTime = (dateString: string, timeString: string): Date =>
  parseISO(`${dateString}T${timeString}`);

import { parseISO } from "date-fns/parseISO";

// date-fns parses its pattern on every call, which is too slow for the rows of an export.
export const padNumber = (value: number, length = 2): string => String(value).padStart(length, "0");

/** Returns the local calendar date of `instant` as `YYYY-MM-DD`. */
export const toDateString = (instant: Date | number): string => {
  const date = new Date(instant);
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
};

/** Returns the local start of the day that `dateString` names. */
export const parseDateString = (dateString: string): Date => parseISO(dateString);

/** Returns the local time of `instant` as `HH:mm`. */
export const toTimeString = (instant: Date | number): string => {
  const date = new Date(instant);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
};

export const parseDateAndTime = (dateString: string, timeString: string): Date =>
  parseISO(`${dateString}T${timeString}`);

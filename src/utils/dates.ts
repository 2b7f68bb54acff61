import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** Returns the local calendar date of `instant` as `YYYY-MM-DD`. */
export const toDateString = (instant: Date | number): string => lightFormat(instant, "yyyy-MM-dd");

/** Returns the local start of the day that `dateString` names. */
export const parseDateString = (dateString: string): Date => parseISO(dateString);

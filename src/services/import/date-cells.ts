import { isExists } from "date-fns/isExists";

import type { DateString } from "../../types/records";
import { getOnlyItem, removeDuplicates } from "../../utils/collections";
import { padNumber, toDateString } from "../../utils/dates";

export const DATE_ORDERS = ["monthFirst", "dayFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a cell means under each order. The two are equal when the order does not matter. */
export type DateReadings = Record<DateOrder, DateString | null>;

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );

const MAX_DATE_LENGTH = 60;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_SUFFIX = /(?:t|\s|\sat\s)\d{1,2}:\d{2}.*$/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)(?: of)?/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
// Five digits cover 1927 onwards, and cannot be mistaken for a year.
const SERIAL_DATE = /^\d{5}(?:[.,]\d+)?$/;

/** A two-digit year is the latest such year that is not in the future. */
const parseYear = (text: string, currentYear: number): number => {
  if (/^\d{2}$/.test(text)) {
    return currentYear - ((currentYear - Number(text)) % 100);
  }
  return /^(?:18|19|2\d)\d{2}$/.test(text) ? Number(text) : NaN;
};

const isMonthName = (text: string): boolean => /^[a-z]{3}/.test(text);

const parseMonthIndex = (text: string): number =>
  isMonthName(text) ? MONTH_NAMES.findIndex((name) => name.startsWith(text)) : Number(text) - 1;

const createReadings = (date: DateString | null): DateReadings => ({
  monthFirst: date,
  dayFirst: date,
});

export const parseDateCell = (text: string, currentYear: number): DateReadings => {
  if (SERIAL_DATE.test(text)) {
    // Spreadsheets count days from 30 December 1899.
    return createReadings(toDateString(new Date(1899, 11, 30 + parseInt(text, 10))));
  }

  const buildDate = (yearText: string, monthText: string, dayText: string): DateString | null => {
    const year = parseYear(yearText, currentYear);
    const monthIndex = parseMonthIndex(monthText);
    const day = Number(dayText);
    return isExists(year, monthIndex, day)
      ? `${year}-${padNumber(monthIndex + 1)}-${padNumber(day)}`
      : null;
  };

  const [first, second, third, ...extraParts] =
    text
      .slice(0, MAX_DATE_LENGTH)
      .toLowerCase()
      .replace(WEEKDAY_PREFIX, "")
      .replace(TIME_SUFFIX, "")
      .replace(ORDINAL_SUFFIX, "$1")
      .replace(COMPACT_DATE, "$1-$2-$3")
      .match(/\d+|[a-z]+/g) ?? [];

  if (!first || !second || !third || extraParts.length > 0) {
    return createReadings(null);
  }
  if (isMonthName(first)) {
    return createReadings(buildDate(third, first, second));
  }
  if (first.length === 4) {
    return createReadings(buildDate(first, second, third));
  }
  if (isMonthName(second)) {
    return createReadings(buildDate(third, second, first));
  }
  return { monthFirst: buildDate(third, first, second), dayFirst: buildDate(third, second, first) };
};

export const isAmbiguousDate = (
  readings: DateReadings,
): readings is Record<DateOrder, DateString> =>
  readings.monthFirst !== null &&
  readings.dayFirst !== null &&
  readings.monthFirst !== readings.dayFirst;

/** Returns the order that dates such as 03/27/2019 prove, or null when they prove none or both. */
export const inferDateOrder = (dates: DateReadings[]): DateOrder | null => {
  const provenOrders = dates.flatMap(
    (readings) => getOnlyItem(DATE_ORDERS.filter((order) => readings[order] !== null)) ?? [],
  );
  return getOnlyItem(removeDuplicates(provenOrders)) ?? null;
};

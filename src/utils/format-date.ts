import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { parseDateString } from "./dates";
import { formatQuantity } from "./format-number";

const DATE_STYLES = {
  date: { year: "numeric", month: "short", day: "numeric" },
  weekdayAndDate: { weekday: "short", year: "numeric", month: "short", day: "numeric" },
  monthAndDay: { month: "short", day: "numeric" },
  monthAndYear: { year: "numeric", month: "short" },
  longMonthAndYear: { year: "numeric", month: "long" },
  month: { month: "short" },
  monthInitial: { month: "narrow" },
  weekday: { weekday: "short" },
  time: { hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** A timestamp, or a `YYYY-MM-DD` string. */
export type DateValue = number | string;

export const toDate = (value: DateValue): Date =>
  typeof value === "string" ? parseDateString(value) : new Date(value);

const formatsByStyle = new Map<DateStyle, Intl.DateTimeFormat>();

// A format is slow to create on Android and keeps the time zone of its creation. Cached formats
// therefore use UTC and receive the local wall-clock time, which stays right after travelling.
export const formatDate = (value: DateValue, style: DateStyle = "date"): string => {
  const format =
    formatsByStyle.get(style) ??
    new Intl.DateTimeFormat(undefined, { ...DATE_STYLES[style], timeZone: "UTC" });
  formatsByStyle.set(style, format);

  const date = toDate(value);
  return format.format(
    Date.UTC(
      date.getFullYear(),
      date.getMonth(),
      date.getDate(),
      date.getHours(),
      date.getMinutes(),
    ),
  );
};

export const formatRelativeDate = (value: DateValue, now: number, style?: DateStyle): string => {
  switch (differenceInCalendarDays(now, toDate(value))) {
    case 0:
      return "Today";
    case 1:
      return "Yesterday";
    default:
      return formatDate(value, style);
  }
};

export const formatRelativeDateTime = (timestamp: number, now: number): string =>
  `${formatRelativeDate(timestamp, now)}, ${formatDate(timestamp, "time")}`;

export const formatDaysAgo = (value: DateValue, now: number): string => {
  const dayCount = differenceInCalendarDays(now, toDate(value));
  return dayCount > 1 ? `${formatQuantity(dayCount, "day")} ago` : formatRelativeDate(value, now);
};

const MAX_DAYS_WITHOUT_YEAR = 330;

/** Shows the day for a recent date, and the year instead for an older one. */
export const formatCompactDate = (value: DateValue, now: number): string => {
  const dayCount = differenceInCalendarDays(now, toDate(value));
  if (dayCount === 0) {
    return "Today";
  }
  return formatDate(value, dayCount > MAX_DAYS_WITHOUT_YEAR ? "monthAndYear" : "monthAndDay");
};

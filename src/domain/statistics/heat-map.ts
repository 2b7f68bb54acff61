import { getDaysInMonth } from "date-fns/getDaysInMonth";

import type { Timestamp } from "../../types/records";
import type { ActivityBucket, RangeDay } from "../../types/statistics";

import { DAYS_PER_WEEK, getWeekdayIndex } from "./week";

export const INTENSITIES = ["none", "low", "medium", "high"] as const;

export type Intensity = (typeof INTENSITIES)[number];

/** The fewest rounds on a day of each intensity. */
export type IntensityThresholds = { medium: number; high: number };

export type MonthGridDay = {
  start: Timestamp;
  /** Null for a cell that pads the first or last week. */
  dayOfMonth: number | null;
  day: RangeDay | undefined;
  intensity: Intensity;
};

/** Splits `days` into thirds by rounds, because a heavy day differs from one owner to the next. */
export const getIntensityThresholds = (days: RangeDay[]): IntensityThresholds => {
  const sortedRounds = new Uint32Array(days.map((day) => day.rounds)).sort();
  return {
    medium: sortedRounds[Math.floor(days.length / 3)] ?? 0,
    high: sortedRounds[Math.floor((days.length * 2) / 3)] ?? 0,
  };
};

const getIntensity = (day: RangeDay | undefined, thresholds: IntensityThresholds): Intensity => {
  if (!day) {
    return "none";
  }
  if (day.rounds >= thresholds.high) {
    return "high";
  }
  return day.rounds >= thresholds.medium ? "medium" : "low";
};

/** Returns the weeks of `month`, each with seven cells. */
export const buildCalendarWeeks = (
  month: Pick<ActivityBucket, "start" | "days">,
  thresholds: IntensityThresholds,
): MonthGridDay[][] => {
  const firstDate = new Date(month.start);
  const paddingCount = getWeekdayIndex(firstDate);
  const dayCount = getDaysInMonth(firstDate);
  const daysByDate = new Map(month.days.map((day) => [new Date(day.startedAt).getDate(), day]));

  const buildCell = (cellIndex: number): MonthGridDay => {
    const dayOfMonth = cellIndex - paddingCount + 1;
    const day = daysByDate.get(dayOfMonth);
    return {
      start: new Date(firstDate.getFullYear(), firstDate.getMonth(), dayOfMonth).getTime(),
      dayOfMonth: dayOfMonth >= 1 && dayOfMonth <= dayCount ? dayOfMonth : null,
      day,
      intensity: getIntensity(day, thresholds),
    };
  };

  const weekCount = Math.ceil((paddingCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) =>
      buildCell(weekIndex * DAYS_PER_WEEK + weekdayIndex),
    ),
  );
};

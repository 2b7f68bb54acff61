import type { CatalogSchedule } from "../../domain/schedule-catalog";
import type { ReminderRule } from "../../types/records";
import type { ReminderFormValues } from "../../validation/maintenance-forms";

export const SCHEDULE_FIELDS = ["title", "kind", "part", "everyRounds", "everyDays"] as const;

/** Without `schedule`, returns the values of an empty custom one. */
export const toScheduleValues = (
  schedule?: CatalogSchedule | ReminderRule,
): Pick<ReminderFormValues, (typeof SCHEDULE_FIELDS)[number]> => ({
  title: schedule?.title ?? "",
  kind: schedule?.kind ?? "cleaning",
  part: schedule?.part ?? "",
  everyRounds: String(schedule?.everyRounds ?? ""),
  everyDays: String(schedule?.everyDays ?? ""),
});

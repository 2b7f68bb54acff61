import { listRemindersWithHistory } from "../../database/tables/reminder-rules";
import {
  compareUrgency,
  getReminderStatus,
  type ReminderStatus,
} from "../../domain/reminder-status";
import type { SqlExecutor } from "../../types/adapters";
import type { Timestamp } from "../../types/records";

/** The one source of status for every screen and for notifications. Most urgent first. */
export const listReminderStatuses = async (
  sql: SqlExecutor,
  now: Timestamp,
  firearmIds?: string[],
): Promise<ReminderStatus[]> => {
  const reminders = await listRemindersWithHistory(sql, firearmIds);
  return reminders.map((reminder) => getReminderStatus(reminder, now)).sort(compareUrgency);
};

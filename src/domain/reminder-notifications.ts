import { setHours } from "date-fns/setHours";

import type { LocalNotification } from "../types/adapters";
import type { ReminderRule, Timestamp } from "../types/records";

import { getKindSubject } from "./maintenance";
import { getDueDate, type ReminderStatus } from "./reminder-status";

const NOTIFICATION_HOUR = 9;
// iOS keeps 64 pending notifications and drops the rest.
const MAX_SCHEDULED_COUNT = 60;

/** The text shows on the lock screen, so it holds nothing that the owner typed. */
export const createNotification = (
  reminder: ReminderRule,
  fireAt: Timestamp | null,
): LocalNotification => ({
  // The id covers all content, so an unchanged id needs no rescheduling.
  id: `${reminder.id}:${reminder.kind}:${fireAt ?? "now"}`,
  title: `${getKindSubject(reminder.kind)} is due`,
  body: "Open RangeTally for the details.",
  firearmId: reminder.firearmId,
  fireAt,
});

/** Returns the notifications that should be pending, soonest first. */
export const planNotifications = (
  statuses: ReminderStatus[],
  now: Timestamp,
): LocalNotification[] =>
  statuses
    .flatMap(({ reminder }) => {
      const dueDate = reminder.active ? getDueDate(reminder) : null;
      return dueDate ? [{ reminder, fireAt: setHours(dueDate, NOTIFICATION_HOUR).getTime() }] : [];
    })
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_SCHEDULED_COUNT)
    .map(({ reminder, fireAt }) => createNotification(reminder, fireAt));

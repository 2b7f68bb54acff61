import { getDeviceSettings } from "../../database/tables/device-settings";
import { createNotification, planNotifications } from "../../domain/reminder-notifications";
import type { ReminderStatus } from "../../domain/reminder-status";
import type { PermissionState } from "../../types/adapters";
import { createTaskQueue } from "../../utils/task-queue";
import { listReminderStatuses } from "../reminders/reminder-statuses";
import type { ServiceContext } from "../service-context";

export const createNotificationService = ({
  database,
  clock,
  notifications,
  settings,
}: ServiceContext) => {
  const enqueueTask = createTaskQueue();

  // A notification only repeats what the app shows, so its failure must not fail a save.
  // The next reconciliation repairs the schedule.
  const runBestEffort = (task: () => Promise<void>): Promise<void> =>
    enqueueTask(task).catch(() => undefined);

  const reconcileSchedule = async (): Promise<void> => {
    const isAllowed = (await notifications.getPermission()) === "granted";
    const now = clock.now();
    const statuses = isAllowed ? await database.read((sql) => listReminderStatuses(sql, now)) : [];
    const planned = planNotifications(statuses, now);
    const scheduledIds = await notifications.listScheduledIds();

    for (const id of scheduledIds) {
      if (!planned.some((notification) => notification.id === id)) {
        await notifications.cancelNotification(id);
      }
    }
    for (const notification of planned) {
      if (!scheduledIds.includes(notification.id)) {
        await notifications.scheduleNotification(notification);
      }
    }
  };

  // Android keeps reporting "undetermined" after the first refusal.
  const loadPermission = async (): Promise<PermissionState> => {
    const permission = await notifications.getPermission();
    const { hasRequestedNotifications } = await database.read(getDeviceSettings);
    return permission === "undetermined" && hasRequestedNotifications ? "denied" : permission;
  };

  return {
    loadPermission,
    /** Brings the pending notifications in line with the data. */
    reconcileSchedule: (): Promise<void> => runBestEffort(reconcileSchedule),

    requestPermissionOnce: (): Promise<void> =>
      runBestEffort(async () => {
        if ((await loadPermission()) === "undetermined") {
          await notifications.requestPermission();
          await settings.updateSettings({ hasRequestedNotifications: true });
          await reconcileSchedule();
        }
      }),

    notifyNow: (statuses: ReminderStatus[]): Promise<void> =>
      runBestEffort(async () => {
        if (statuses.length > 0 && (await notifications.getPermission()) === "granted") {
          for (const { reminder } of statuses) {
            await notifications.scheduleNotification(createNotification(reminder, null));
          }
        }
      }),
  };
};

export type NotificationService = ReturnType<typeof createNotificationService>;

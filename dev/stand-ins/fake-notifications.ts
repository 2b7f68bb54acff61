import type { LocalNotification, NotificationAdapter } from "../../src/types/adapters";

import { createFakePermission, type FakePermission } from "./fake-permission";

export type FakeNotifications = NotificationAdapter &
  FakePermission & {
    listScheduled: () => LocalNotification[];
    listDelivered: () => LocalNotification[];
    /** Before the app subscribes, this is the tap that launches it. */
    simulateTap: (firearmId: string) => void;
  };

export const createFakeNotifications = (): FakeNotifications => {
  const scheduled = new Map<string, LocalNotification>();
  let delivered: LocalNotification[] = [];
  let tapListener: ((firearmId: string) => void) | null = null;
  let launchFirearmId: string | null = null;

  return {
    ...createFakePermission(),
    listScheduledIds: async () => [...scheduled.keys()],
    scheduleNotification: async (notification) => {
      if (notification.fireAt === null) {
        delivered.push(notification);
      } else {
        scheduled.set(notification.id, notification);
      }
    },
    cancelNotification: async (id) => {
      scheduled.delete(id);
    },
    dismissDelivered: async () => {
      delivered = [];
    },
    subscribeToTaps: (listener) => {
      tapListener = listener;
      if (launchFirearmId !== null) {
        listener(launchFirearmId);
        launchFirearmId = null;
      }
      return () => {
        tapListener = null;
      };
    },
    listScheduled: () => [...scheduled.values()],
    listDelivered: () => delivered,
    simulateTap: (firearmId) => {
      if (tapListener) {
        tapListener(firearmId);
      } else {
        launchFirearmId = firearmId;
      }
    },
  };
};

import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationAdapter } from "../types/adapters";

import { toPermissionState } from "./permission-state";

const CHANNEL_ID = "reminders";

const ensureChannel = async (): Promise<void> => {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Maintenance reminders",
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
};

export const createExpoNotifications = (): NotificationAdapter => {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),

    requestPermission: async () => {
      // Android shows its prompt only after a channel exists.
      await ensureChannel();
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },

    listScheduledIds: async () => {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    scheduleNotification: async ({ id, title, body, firearmId, fireAt }) => {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { firearmId } },
        trigger:
          fireAt === null
            ? { channelId: CHANNEL_ID }
            : {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: fireAt,
                channelId: CHANNEL_ID,
              },
      });
    },

    cancelNotification: Notifications.cancelScheduledNotificationAsync,

    dismissDelivered: Notifications.dismissAllNotificationsAsync,

    subscribeToTaps: (listener) => {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        const firearmId = response?.notification.request.content.data?.firearmId;
        if (typeof firearmId === "string") {
          Notifications.clearLastNotificationResponse();
          listener(firearmId);
        }
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
};

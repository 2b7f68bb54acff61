import { Platform } from "react-native";

import { createDeviceAdapters } from "../src/adapters/device-adapters";
import type { Adapters } from "../src/types/adapters";

import type { LaunchOptions } from "./launch-options";
import { calendarDatePicker } from "./stand-ins/calendar-date-picker";
import { createFakeNotifications } from "./stand-ins/fake-notifications";
import { instrumentDatabase } from "./stand-ins/instrumented-database";

/** A phone keeps its real adapters. The browser preview replaces those that need a phone. */
export const createDevelopmentAdapters = (options: LaunchOptions) => {
  const deviceAdapters = createDeviceAdapters(`${options.log}.db`);
  const standIns = {
    database: instrumentDatabase(deviceAdapters.database),
    ...(Platform.OS === "web" && {
      datePicker: calendarDatePicker,
      notifications: createFakeNotifications(),
    }),
  };
  const adapters: Adapters = { ...deviceAdapters, ...standIns };
  return { adapters, standIns };
};

import type { Adapters } from "../types/adapters";

import { expoCrypto } from "./expo-crypto";
import { createExpoNotifications } from "./expo-notifications";
import { nativeDatePicker } from "./native-date-picker";
import { createSqliteDatabase } from "./sqlite-database";

export const createDeviceAdapters = (databaseFileName: string): Adapters => ({
  database: createSqliteDatabase(databaseFileName),
  clock: Date,
  crypto: expoCrypto,
  datePicker: nativeDatePicker,
  notifications: createExpoNotifications(),
});

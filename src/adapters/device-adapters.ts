import { expoCrypto } from "./expo-crypto";
import { nativeDatePicker } from "./native-date-picker";
import { createSqliteDatabase } from "./sqlite-database";
import type { Adapters } from "../types/adapters";

export const createDeviceAdapters = (databaseFileName: string): Adapters => ({
  database: createSqliteDatabase(databaseFileName),
  clock: Date,
  crypto: expoCrypto,
  datePicker: nativeDatePicker,
});

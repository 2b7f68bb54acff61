import { openSettings } from "expo-linking";

import type { Adapters } from "../types/adapters";

import { createEncryptedDatabase } from "./encrypted-database";
import { expoAuthentication } from "./expo-authentication";
import { expoCameraPermission } from "./expo-camera-permission";
import { expoCrypto } from "./expo-crypto";
import { createExpoDocuments } from "./expo-documents";
import { expoFiles } from "./expo-files";
import { expoImages } from "./expo-images";
import { createExpoNotifications } from "./expo-notifications";
import { expoSecureStore } from "./expo-secure-store";
import { nativeDatePicker } from "./native-date-picker";
import { createSqliteDatabase } from "./sqlite-database";

/** Leaves out the adapters that depend on how the app was built. */
export const createDeviceAdapters = (): Omit<Adapters, "billing" | "syncApi"> => ({
  database: createEncryptedDatabase({
    database: createSqliteDatabase("rangetally.db"),
    secureStore: expoSecureStore,
    crypto: expoCrypto,
  }),
  clock: Date,
  crypto: expoCrypto,
  secureStore: expoSecureStore,
  files: expoFiles,
  images: expoImages,
  documents: createExpoDocuments(expoFiles),
  datePicker: nativeDatePicker,
  notifications: createExpoNotifications(),
  cameraPermission: expoCameraPermission,
  authentication: expoAuthentication,
  systemSettings: { openSettings },
});

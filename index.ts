import { Platform } from "react-native";

import { storeBillingModule } from "./modules/store-billing";
import { createDeviceAdapters } from "./src/adapters/device-adapters";
import { createHttpSyncApi } from "./src/adapters/http-sync-api";
import { createStoreBilling } from "./src/adapters/store-billing";
import { registerApp } from "./src/app/register-app";
import type { DevicePlatform } from "./src/types/sync-api";

registerApp({
  ...createDeviceAdapters(),
  billing: createStoreBilling(storeBillingModule),
  syncApi: createHttpSyncApi(process.env.EXPO_PUBLIC_SYNC_URL, Platform.OS as DevicePlatform),
});

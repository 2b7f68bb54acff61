import { isRunningInExpoGo } from "expo";
import { DevSettings, Platform } from "react-native";

import { createDeviceAdapters } from "../src/adapters/device-adapters";
import { createHttpSyncApi } from "../src/adapters/http-sync-api";
import { createSqliteDatabase } from "../src/adapters/sqlite-database";
import type { Adapters } from "../src/types/adapters";
import type { DevicePlatform } from "../src/types/sync-api";

import type { LaunchOptions } from "./launch-options";
import { createPreviewAdapters } from "./preview/preview-adapters";
import { createFakeBilling, STORE_STATES } from "./stand-ins/fake-billing";
import { createFakeNetwork } from "./stand-ins/fake-network";
import { instrumentDatabase } from "./stand-ins/instrumented-database";

const createPlatformAdapters = async (options: LaunchOptions): Promise<Partial<Adapters>> => {
  if (Platform.OS === "web") {
    return createPreviewAdapters(options.log);
  }
  // Expo Go has no SQLCipher.
  return isRunningInExpoGo() ? { database: createSqliteDatabase("unencrypted.db") } : {};
};

/** A phone keeps its real adapters, except for billing. */
export const createDevelopmentAdapters = async (options: LaunchOptions) => {
  const adapters = { ...createDeviceAdapters(), ...(await createPlatformAdapters(options)) };
  const billing = createFakeBilling(options.store);
  if (Platform.OS !== "web") {
    STORE_STATES.forEach((state) =>
      DevSettings.addMenuItem(`Store: ${state}`, () => billing.setState(state)),
    );
  }
  return {
    ...adapters,
    billing,
    database: instrumentDatabase(adapters.database),
    syncApi: createFakeNetwork(createHttpSyncApi(options.serverUrl, Platform.OS as DevicePlatform)),
  } satisfies Adapters;
};

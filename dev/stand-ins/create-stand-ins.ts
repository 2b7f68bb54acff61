import { createFakeAuthentication } from "./fake-authentication";
import { createFakeBilling } from "./fake-billing";
import { createFakeDocuments } from "./fake-documents";
import { createFakeNotifications } from "./fake-notifications";
import { createFakePermission } from "./fake-permission";
import { createMemoryFiles } from "./memory-files";
import { createMemorySecureStore } from "./memory-secure-store";

const createFakeSystemSettings = () => {
  let openCount = 0;
  return {
    openSettings: async (): Promise<void> => {
      openCount += 1;
    },
    getOpenCount: (): number => openCount,
  };
};

/** The stand-ins that run both in the browser preview and under Node. */
export const createStandIns = (files = createMemoryFiles()) => ({
  files,
  documents: createFakeDocuments(files),
  secureStore: createMemorySecureStore(),
  notifications: createFakeNotifications(),
  cameraPermission: createFakePermission(),
  authentication: createFakeAuthentication(),
  systemSettings: createFakeSystemSettings(),
  billing: createFakeBilling(),
});

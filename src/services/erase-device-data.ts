import type { Adapters } from "../types/adapters";

/** The Pro entitlement is no secret and belongs to the store account, so it stays. */
export const clearSecrets = async ({ secureStore }: Adapters): Promise<void> => {
  await secureStore.deleteItem("vault");
  await secureStore.deleteItem("databaseKey");
};

/** The database must be closed. It goes first: the next start finishes an interrupted erase. */
export const eraseDeviceData = async (adapters: Adapters): Promise<void> => {
  const { database, files, notifications } = adapters;
  await database.deleteDatabase();
  await clearSecrets(adapters);

  for (const path of await files.listFiles("photos")) {
    await files.deleteFile(path);
  }
  await files.clearTemporaryFiles();

  for (const id of await notifications.listScheduledIds()) {
    await notifications.cancelNotification(id);
  }
  await notifications.dismissDelivered();
};

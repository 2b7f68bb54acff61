import { listDirtyVersions } from "../../database/portable/portable-records";
import { createTaskQueue } from "../../utils/task-queue";
import type { ServiceContext } from "../service-context";

import { attemptSync } from "./attempt-sync";
import type { SyncMode } from "./run-sync";
import type { SyncStore } from "./sync-store";

const DEBOUNCE_MS = 30_000;
const FIRST_RETRY_MS = 15_000;
const MAX_RETRY_MS = 10 * 60_000;

/** Runs one sync at a time. `startScheduling` returns the function that stops the timers again. */
export const createSyncScheduler = (context: ServiceContext, store: SyncStore) => {
  const { database, entitlement } = context;
  const enqueueTask = createTaskQueue();
  let isStarted = false;
  let failureCount = 0;
  let debounceTimeout: ReturnType<typeof setTimeout> | undefined;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  const requestSync = (mode: SyncMode = "incremental"): Promise<void> =>
    enqueueTask(async () => {
      clearTimeout(retryTimeout);
      await attemptSync(context, store, mode);
      failureCount = store.getState().outcome === "waiting" ? failureCount + 1 : 0;
      if (isStarted && failureCount > 0) {
        const delayMs = Math.min(MAX_RETRY_MS, FIRST_RETRY_MS * 2 ** (failureCount - 1));
        retryTimeout = setTimeout(() => void requestSync(), delayMs);
      }
    });

  const isMember = (): boolean => store.getState().membership.state === "member";

  const syncPendingChanges = async (): Promise<void> => {
    if (isMember() && (await database.read(listDirtyVersions)).length > 0) {
      await requestSync();
    }
  };

  const startScheduling = (): (() => void) => {
    isStarted = true;
    const unsubscribeFromCommits = database.subscribeToCommits((origin) => {
      if (origin === "local" && isMember()) {
        clearTimeout(debounceTimeout);
        debounceTimeout = setTimeout(() => void syncPendingChanges(), DEBOUNCE_MS);
      }
    });
    const unsubscribeFromEntitlement = entitlement.store.subscribe((current, previous) => {
      if (current.pro && !previous.pro) {
        void requestSync();
      }
    });

    return () => {
      isStarted = false;
      unsubscribeFromCommits();
      unsubscribeFromEntitlement();
      clearTimeout(debounceTimeout);
      clearTimeout(retryTimeout);
    };
  };

  return { startScheduling, requestSync, syncPendingChanges };
};

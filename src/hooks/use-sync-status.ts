import { useStore } from "zustand";

import type { SyncStatus } from "../domain/sync-status";
import { getSyncStatus } from "../services/sync/sync-store";

import { useIsPro } from "./use-is-pro";
import { useServices } from "./use-services";

export const useSyncStatus = (): SyncStatus => {
  const isPro = useIsPro();
  return useStore(useServices().sync.store, (snapshot) => getSyncStatus(snapshot, isPro));
};

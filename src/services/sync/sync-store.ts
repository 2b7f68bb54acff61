import { createStore } from "zustand/vanilla";

import type { SyncOutcome, SyncStatus } from "../../domain/sync-status";
import type { SecureStoreAdapter } from "../../types/adapters";
import type { Progress } from "../../types/progress";
import { createTaskQueue } from "../../utils/task-queue";

import type { VaultSecrets } from "./vault-registration";

/** A phone that the server has removed keeps only the code, for rejoining. */
export type Membership =
  | { state: "none" }
  | { state: "member"; secrets: VaultSecrets }
  | { state: "removed"; code: string };

export type SyncSnapshot = {
  membership: Membership;
  outcome: SyncOutcome;
  progress: Progress | null;
};

export const getSyncStatus = (
  { membership, outcome }: SyncSnapshot,
  isPro: boolean,
): SyncStatus => {
  if (membership.state === "member") {
    return isPro ? outcome : "paused";
  }
  return membership.state === "removed" ? "removed" : "off";
};

export const createSyncStore = async (secureStore: SecureStoreAdapter) => {
  const storedJson = await secureStore.getItem("vault");
  const store = createStore<SyncSnapshot>(() => ({
    membership: storedJson ? (JSON.parse(storedJson) as Membership) : { state: "none" },
    outcome: "idle",
    progress: null,
  }));

  const enqueueTask = createTaskQueue();

  /** With `expected`, does nothing when another change has replaced that membership first. */
  const saveMembership = (membership: Membership, expected?: Membership): Promise<void> =>
    enqueueTask(async () => {
      if (expected && store.getState().membership !== expected) {
        return;
      }
      await (membership.state === "none"
        ? secureStore.deleteItem("vault")
        : secureStore.setItem("vault", JSON.stringify(membership)));
      store.setState({ membership, outcome: "idle", progress: null });
    });

  return { ...store, saveMembership };
};

export type SyncStore = Awaited<ReturnType<typeof createSyncStore>>;

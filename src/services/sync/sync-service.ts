import { listDirtyVersions } from "../../database/portable/portable-records";
import {
  getSyncState,
  INITIAL_SYNC_STATE,
  type SyncState,
  updateSyncState,
} from "../../database/tables/sync-state";
import type { ProgressListener } from "../../types/progress";
import type { JoinVaultInput } from "../../validation/passphrase-forms";
import type { ServiceContext } from "../service-context";

import { ApiError } from "./api-error";
import { createSyncScheduler } from "./sync-scheduler";
import { createSyncStore } from "./sync-store";
import {
  getCredentials,
  registerNewVault,
  registerWithVault,
  type VaultSecrets,
} from "./vault-registration";

export type SyncSummary = SyncState & { pendingCount: number };

export const createSyncService = async (context: ServiceContext) => {
  const { database, entitlement, secureStore, syncApi } = context;
  const store = await createSyncStore(secureStore);
  const scheduler = createSyncScheduler(context, store);

  const enterVault = async (register: () => Promise<VaultSecrets>): Promise<string> => {
    entitlement.assertPro("Entering a vault", "Backup and sync is part of Pro.");
    const secrets = await register();
    await database.write((sql) => updateSyncState(sql, INITIAL_SYNC_STATE), "sync");
    await store.saveMembership({ state: "member", secrets });
    void scheduler.requestSync();
    return secrets.code;
  };

  return {
    store,
    ...scheduler,

    loadSyncSummary: (): Promise<SyncSummary> =>
      database.read(async (sql) => ({
        ...(await getSyncState(sql)),
        pendingCount: (await listDirtyVersions(sql)).length,
      })),

    /** Resolves with the vault code. The first sync continues in the background. */
    createVault: (passphrase: string, onProgress?: ProgressListener): Promise<string> =>
      enterVault(() => registerNewVault(context, passphrase, onProgress)),

    joinVault: (input: JoinVaultInput, onProgress?: ProgressListener): Promise<string> =>
      enterVault(() => registerWithVault(context, input, onProgress)),

    /** Works offline: a device id that the phone has forgotten is of no use to anyone. */
    leaveVault: async (): Promise<void> => {
      const { membership } = store.getState();
      await store.saveMembership({ state: "none" });
      if (membership.state === "member") {
        void syncApi.leaveVault(getCredentials(membership.secrets));
      }
    },

    deleteVault: async (): Promise<void> => {
      const { membership } = store.getState();
      if (membership.state === "member") {
        const result = await syncApi.deleteVault(getCredentials(membership.secrets));
        // The server answers 401 for a vault that is already deleted.
        if (!result.ok && result.problem !== "unauthorized") {
          throw new ApiError(result.problem);
        }
      }
      await store.saveMembership({ state: "none" });
    },
  };
};

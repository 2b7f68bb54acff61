import type { Database } from "../../database/database";
import type { Clock } from "../../types/adapters";
import type { FileAdapter } from "../../types/files";
import type { ProgressListener } from "../../types/progress";
import type { ApiResult, SyncApi } from "../../types/sync-api";

import type { OpenVault } from "./vault-registration";

/** What the steps of one sync share. */
export type SyncRun = {
  database: Database;
  clock: Clock;
  files: FileAdapter;
  vault: OpenVault;
  /** Rejects when the call fails, or when the phone has left the vault. */
  callApi: <Data>(call: (api: SyncApi) => Promise<ApiResult<Data>>) => Promise<Data>;
  onProgress: ProgressListener;
};

import type { SqlExecutor } from "../../types/adapters";
import type { Timestamp } from "../../types/records";
import { buildAssignments, selectRow, toParameters } from "../statements";

export type SyncState = {
  lastPulledVersion: number;
  lastSyncAt: Timestamp | null;
  /** Null makes the next sync a full one. */
  lastFullSyncAt: Timestamp | null;
  /** Records that failed authentication since the last full sync began. */
  skippedRecordCount: number;
};

export const INITIAL_SYNC_STATE: SyncState = {
  lastPulledVersion: 0,
  lastSyncAt: null,
  lastFullSyncAt: null,
  skippedRecordCount: 0,
};

export const getSyncState = async (sql: SqlExecutor): Promise<SyncState> =>
  (await selectRow<SyncState>(sql, "SELECT * FROM syncState")) ?? INITIAL_SYNC_STATE;

export const updateSyncState = (sql: SqlExecutor, changes: Partial<SyncState>): Promise<void> =>
  sql.execute(`UPDATE syncState SET ${buildAssignments(changes)}`, toParameters(changes));

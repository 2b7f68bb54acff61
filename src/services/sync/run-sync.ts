import { millisecondsInWeek } from "date-fns/constants";

import { getSyncState, updateSyncState } from "../../database/tables/sync-state";

import { pullAllRecords, pullNewRecords } from "./pull-changes";
import { pushChanges } from "./push-changes";
import type { SyncRun } from "./sync-run";

export type SyncMode = "incremental" | "full";

const exchangeRecords = async (
  run: SyncRun,
  pullRecords: (run: SyncRun) => Promise<void>,
): Promise<void> => {
  await pullRecords(run);
  const staleCount = await pushChanges(run);
  if (staleCount > 0) {
    await pullNewRecords(run);
  }
};

const isFullSyncDue = async ({ database, clock }: SyncRun): Promise<boolean> => {
  const { lastFullSyncAt } = await database.read(getSyncState);
  return lastFullSyncAt === null || Math.abs(clock.now() - lastFullSyncAt) >= millisecondsInWeek;
};

export const runSync = async (run: SyncRun, mode: SyncMode): Promise<void> => {
  const { database, clock } = run;
  const hasCursor = (await database.read(getSyncState)).lastPulledVersion > 0;

  // This comes first, so that a connection too weak for a full pull still uploads new records.
  if (hasCursor) {
    await exchangeRecords(run, pullNewRecords);
  }
  if (!hasCursor || mode === "full" || (await isFullSyncDue(run))) {
    await exchangeRecords(run, pullAllRecords);
  }
  await database.write((sql) => updateSyncState(sql, { lastSyncAt: clock.now() }), "sync");
};

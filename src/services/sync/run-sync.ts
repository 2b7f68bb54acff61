import { millisecondsInWeek } from "date-fns/constants";

import { getSyncState, updateSyncState } from "../../database/tables/sync-state";

import { pullChanges, pullEverything } from "./pull-changes";
import { pushChanges } from "./push-changes";
import type { SyncRun } from "./sync-run";

export type SyncMode = "incremental" | "full";

export const runSync = async (run: SyncRun, mode: SyncMode): Promise<void> => {
  const { database, clock } = run;
  const { lastFullSyncAt } = await database.read(getSyncState);
  const isFullSyncDue =
    lastFullSyncAt === null || Math.abs(clock.now() - lastFullSyncAt) >= millisecondsInWeek;

  if (mode === "full" || isFullSyncDue || (await pullChanges(run)).isServerBehind) {
    await pullEverything(run);
  }
  const staleCount = await pushChanges(run);
  if (staleCount > 0) {
    await pullChanges(run);
  }
  await database.write((sql) => updateSyncState(sql, { lastSyncAt: clock.now() }), "sync");
};

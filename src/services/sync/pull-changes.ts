import { listRecordVersions, setDirtyMarks } from "../../database/portable/portable-records";
import { getSyncState, updateSyncState } from "../../database/tables/sync-state";
import type { Timestamp } from "../../types/records";
import type { StoredRecord } from "../../types/sync-api";
import type { PortableRecord } from "../../validation/record-schemas";
import { deleteUnusedPhotoFiles } from "../photos/photo-files";

import { mergeRecords } from "./merge-records";
import { decryptRecord } from "./record-format";
import type { SyncRun } from "./sync-run";

type Pull = {
  /** The `updatedAt` of each authentic record that was pulled, by id. */
  serverTimes: Map<string, Timestamp>;
  /** The server's counter is below the cursor, as after a restore from a backup. */
  isServerBehind: boolean;
};

/** Commits a page together with its cursor. Resolves with the page's authentic records. */
const applyPage = async (
  run: SyncRun,
  storedRecords: StoredRecord[],
  cursor: number,
): Promise<PortableRecord[]> => {
  const decrypted = await Promise.all(
    storedRecords.map((record) => decryptRecord(run.vault, record)),
  );
  const records = decrypted.filter((record) => record !== null);

  const removedPaths = await run.database.write(async (sql) => {
    const { skippedRecordCount } = await getSyncState(sql);
    await updateSyncState(sql, {
      lastPulledVersion: cursor,
      skippedRecordCount: skippedRecordCount + decrypted.length - records.length,
    });
    return mergeRecords(sql, records, "server");
  }, "sync");
  await deleteUnusedPhotoFiles(run, removedPaths);
  return records;
};

export const pullChanges = async (run: SyncRun): Promise<Pull> => {
  const serverTimes = new Map<string, Timestamp>();
  let cursor = (await run.database.read(getSyncState)).lastPulledVersion;

  for (;;) {
    const page = await run.callApi((api) => api.getChanges(run.vault, cursor));
    const nextCursor = page.records.at(-1)?.version ?? cursor;
    if (nextCursor <= cursor) {
      return { serverTimes, isServerBehind: page.latestVersion < cursor };
    }
    cursor = nextCursor;
    for (const { data } of await applyPage(run, page.records, cursor)) {
      serverTimes.set(data.id, data.updatedAt);
    }
    if (!page.hasMore) {
      return { serverTimes, isServerBehind: false };
    }
    run.onProgress({ label: "Downloading", ratio: cursor / page.latestVersion });
  }
};

/** Pulls from version 0, then queues whatever the server lacks or holds in an older version. */
export const pullEverything = async (run: SyncRun): Promise<void> => {
  // With lastFullSyncAt cleared, an interrupted full sync starts again as a full one.
  const restartedState = { lastPulledVersion: 0, lastFullSyncAt: null, skippedRecordCount: 0 };
  await run.database.write((sql) => updateSyncState(sql, restartedState), "sync");

  const { serverTimes } = await pullChanges(run);

  await run.database.write(async (sql) => {
    const missingVersions = (await listRecordVersions(sql)).filter(
      ({ id, updatedAt }) => updatedAt > (serverTimes.get(id) ?? -Infinity),
    );
    await setDirtyMarks(sql, missingVersions, true);
    await updateSyncState(sql, { lastFullSyncAt: run.clock.now() });
  }, "sync");
};

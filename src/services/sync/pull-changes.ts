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
  latestVersion: number;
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
    const state = await getSyncState(sql);
    await updateSyncState(sql, {
      // A full pull rereads old pages, and must not cost the cursor if it is interrupted.
      lastPulledVersion: Math.max(state.lastPulledVersion, cursor),
      skippedRecordCount: state.skippedRecordCount + decrypted.length - records.length,
    });
    return mergeRecords(sql, records, "server");
  }, "sync");
  await deleteUnusedPhotoFiles(run, removedPaths);
  return records;
};

const pullPages = async (run: SyncRun, since: number): Promise<Pull> => {
  const serverTimes = new Map<string, Timestamp>();
  let cursor = since;

  for (;;) {
    const { records, hasMore, latestVersion } = await run.callApi((api) =>
      api.getChanges(run.vault, cursor),
    );
    const nextCursor = records.at(-1)?.version ?? cursor;
    if (nextCursor <= cursor) {
      return { serverTimes, latestVersion };
    }
    cursor = nextCursor;
    for (const { data } of await applyPage(run, records, cursor)) {
      serverTimes.set(data.id, data.updatedAt);
    }
    if (!hasMore) {
      return { serverTimes, latestVersion };
    }
    run.onProgress({ label: "Downloading", ratio: cursor / latestVersion });
  }
};

/** A server whose counter is below the cursor was restored from a backup, so a full sync falls due. */
export const pullNewRecords = async (run: SyncRun): Promise<void> => {
  const { lastPulledVersion } = await run.database.read(getSyncState);
  const { latestVersion } = await pullPages(run, lastPulledVersion);
  if (latestVersion < lastPulledVersion) {
    await run.database.write(
      (sql) => updateSyncState(sql, { lastPulledVersion: 0, lastFullSyncAt: null }),
      "sync",
    );
  }
};

/** Pulls from version 0, then queues whatever the server lacks or holds in an older version. */
export const pullAllRecords = async (run: SyncRun): Promise<void> => {
  // With lastFullSyncAt cleared, an interrupted full sync is attempted again.
  await run.database.write(
    (sql) => updateSyncState(sql, { lastFullSyncAt: null, skippedRecordCount: 0 }),
    "sync",
  );

  const { serverTimes } = await pullPages(run, 0);

  await run.database.write(async (sql) => {
    const missingVersions = (await listRecordVersions(sql)).filter(
      ({ id, updatedAt }) => updatedAt > (serverTimes.get(id) ?? -Infinity),
    );
    await setDirtyMarks(sql, missingVersions, true);
    await updateSyncState(sql, { lastFullSyncAt: run.clock.now() });
  }, "sync");
};

import {
  listDirtyVersions,
  readPortableRecords,
  type RecordVersion,
  setDirtyMarks,
  toRecordVersion,
} from "../../database/portable/portable-records";
import type { UploadedRecord } from "../../types/sync-api";
import { splitIntoChunks, sumBy } from "../../utils/collections";

import { encryptRecord } from "./record-format";
import type { SyncRun } from "./sync-run";

const MAX_BATCH_RECORD_COUNT = 500;
// The server takes 2 MiB, but a request must also fit the timeout on a slow connection.
const MAX_BATCH_LENGTH = 512 * 1024;

type Upload = { version: RecordVersion; record: UploadedRecord };

const splitBySize = (uploads: Upload[]): Upload[][] =>
  uploads.length > 1 && sumBy(uploads, ({ record }) => record.ciphertext.length) > MAX_BATCH_LENGTH
    ? splitIntoChunks(uploads, Math.ceil(uploads.length / 2)).flatMap(splitBySize)
    : [uploads];

/** Resolves with the number of records for which the server already had that or a newer version. */
export const pushChanges = async ({
  database,
  vault,
  callApi,
  onProgress,
}: SyncRun): Promise<number> => {
  const chunks = splitIntoChunks(await database.read(listDirtyVersions), MAX_BATCH_RECORD_COUNT);
  let staleCount = 0;

  for (const [chunkIndex, chunk] of chunks.entries()) {
    onProgress({ label: "Uploading", ratio: chunkIndex / chunks.length });
    const records = await database.read((sql) => readPortableRecords(sql, chunk));
    const uploads = await Promise.all(
      records.map(async (record) => ({
        version: toRecordVersion(record),
        record: await encryptRecord(vault, record),
      })),
    );

    for (const batch of splitBySize(uploads)) {
      const encryptedRecords = batch.map(({ record }) => record);
      const sentVersions = batch.map(({ version }) => version);
      const { staleRecordIds } = await callApi((api) => api.putRecords(vault, encryptedRecords));
      await database.write((sql) => setDirtyMarks(sql, sentVersions, false), "sync");
      staleCount += staleRecordIds.length;
    }
  }
  return staleCount;
};

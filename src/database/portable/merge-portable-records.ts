import type { SqlExecutor } from "../../types/adapters";
import { groupBy } from "../../utils/collections";
import { isSameJson } from "../../utils/is-same-json";
import type { PortableRecord, RecordData, RecordType } from "../../validation/record-schemas";

import { readPortableRecords, setDirtyMarks, toRecordVersion } from "./portable-records";
import { RECORD_STORES } from "./record-stores";

const replaceRecords = <Type extends RecordType>(
  sql: SqlExecutor,
  type: Type,
  records: RecordData[Type][],
): Promise<void> => RECORD_STORES[type].replaceRecords(sql, records);

/**
 * Last write wins. The server's version also wins a tie, since every other phone gets that one.
 * Records from a file are queued for upload.
 */
export const mergePortableRecords = async (
  sql: SqlExecutor,
  records: PortableRecord[],
  source: "server" | "file",
): Promise<void> => {
  const localRecords = await readPortableRecords(sql, records.map(toRecordVersion));
  const localDataById = new Map(localRecords.map(({ data }) => [data.id, data]));
  const winningRecords = records.filter(({ data }) => {
    const localTime = localDataById.get(data.id)?.updatedAt ?? -Infinity;
    return source === "server" ? data.updatedAt >= localTime : data.updatedAt > localTime;
  });

  // A full sync mostly pulls what the phone has already, and writing costs more than comparing.
  const changedRecords = winningRecords.filter(
    ({ data }) => !isSameJson(data, localDataById.get(data.id)),
  );
  for (const [type, group] of groupBy(changedRecords, (record) => record.type)) {
    await replaceRecords(
      sql,
      type,
      group.map(({ data }) => data),
    );
  }
  await setDirtyMarks(sql, winningRecords.map(toRecordVersion), source === "file");
};

import { mergePortableRecords } from "../../database/portable/merge-portable-records";
import { markOrphanedPhotosDeleted } from "../../database/tables/photos";
import type { SqlExecutor } from "../../types/adapters";
import type { StoragePath } from "../../types/files";
import type { PortableRecord } from "../../validation/record-schemas";

/** Resolves with the paths of the photos whose session or firearm is now deleted. */
export const mergeRecords = async (
  sql: SqlExecutor,
  records: PortableRecord[],
  source: "server" | "file",
): Promise<StoragePath[]> => {
  if (records.length === 0) {
    return [];
  }
  await mergePortableRecords(sql, records, source);
  return markOrphanedPhotosDeleted(sql);
};

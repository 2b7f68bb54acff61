import type { SqlExecutor } from "../../types/adapters";
import type { Timestamp } from "../../types/records";
import { groupBy } from "../../utils/collections";
import type { PortableRecord, RecordType } from "../../validation/record-schemas";

import { RECORD_STORES } from "./record-stores";

/** Identifies one version of a record. */
export type RecordVersion = { type: RecordType; id: string; updatedAt: Timestamp };

export const toRecordVersion = ({ type, data }: PortableRecord): RecordVersion => ({
  type,
  id: data.id,
  updatedAt: data.updatedAt,
});

// A session's adjustments are part of the session's record.
const RECORD_VERSIONS = Object.entries(RECORD_STORES)
  .map(([type, { table }]) => {
    const condition = table === "ammoAdjustments" ? "WHERE sessionId IS NULL" : "";
    return `SELECT '${type}' AS type, id, updatedAt, isDirty FROM ${table} ${condition}`;
  })
  .join(" UNION ALL ");

export const listRecordVersions = (sql: SqlExecutor): Promise<RecordVersion[]> =>
  sql.selectRows(`SELECT type, id, updatedAt FROM (${RECORD_VERSIONS})`);

export const listDirtyVersions = (sql: SqlExecutor): Promise<RecordVersion[]> =>
  sql.selectRows(`SELECT type, id, updatedAt FROM (${RECORD_VERSIONS}) WHERE isDirty`);

/** Leaves a record alone when it has changed since `versions` were read. */
export const setDirtyMarks = async (
  sql: SqlExecutor,
  versions: RecordVersion[],
  isDirty: boolean,
): Promise<void> => {
  for (const [type, group] of groupBy(versions, (version) => version.type)) {
    await sql.execute(
      `UPDATE ${RECORD_STORES[type].table} SET isDirty = $isDirty
       WHERE (id, updatedAt) IN (SELECT value ->> 'id', value ->> 'updatedAt' FROM json_each($versions))`,
      { $isDirty: Number(isDirty), $versions: JSON.stringify(group) },
    );
  }
};

/** Reads the current version of each record. */
export const readPortableRecords = async (
  sql: SqlExecutor,
  versions: RecordVersion[],
): Promise<PortableRecord[]> => {
  const groups: PortableRecord[][] = [];
  for (const [type, group] of groupBy(versions, (version) => version.type)) {
    const records = await RECORD_STORES[type].readRecords(
      sql,
      group.map(({ id }) => id),
    );
    groups.push(records.map((data) => ({ type, data }) as PortableRecord));
  }
  return groups.flat();
};

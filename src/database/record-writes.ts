import type { SqlExecutor } from "../types/adapters";
import type { Timestamp } from "../types/records";

import { buildAssignments, buildInsert, type Columns, toParameters } from "./statements";

export type RecordTable =
  | "firearms"
  | "ammoLots"
  | "ammoAdjustments"
  | "sessions"
  | "maintenanceEvents"
  | "reminderRules"
  | "preferences";

/** Identifies the record that a local write changes, and the time of the write. */
export type RecordWrite = { id: string; now: Timestamp };

// updatedAt must grow even when this phone's clock is behind the record's previous writer.
const MARK_UPDATED = "updatedAt = max($updatedAt, updatedAt + 1), isDirty = 1";

/**
 * Inserts the record, or replaces its `columns`. Saving a deleted record restores it. An unchanged
 * record is not written, because it would then win against a real edit on another phone.
 */
export const upsertRecord = (
  sql: SqlExecutor,
  table: RecordTable,
  { id, now }: RecordWrite,
  columns: Columns,
): Promise<void> => {
  const row = { ...columns, id, createdAt: now, updatedAt: now };
  const differences = Object.keys(columns).map((name) => `${name} IS NOT excluded.${name}`);
  return sql.execute(
    `${buildInsert(table, row)}
     ON CONFLICT (id) DO UPDATE SET ${buildAssignments(columns)}, deletedAt = NULL, ${MARK_UPDATED}
     WHERE deletedAt IS NOT NULL OR ${differences.join(" OR ")}`,
    toParameters(row),
  );
};

/** Does nothing when the record is missing or deleted. */
export const updateRecord = (
  sql: SqlExecutor,
  table: RecordTable,
  { id, now }: RecordWrite,
  columns: Columns,
): Promise<void> =>
  sql.execute(
    `UPDATE ${table} SET ${buildAssignments(columns)}, ${MARK_UPDATED}
     WHERE id = $id AND deletedAt IS NULL`,
    toParameters({ ...columns, id, updatedAt: now }),
  );

/** Keeps the row as a tombstone, with its private text replaced by `clearedColumns`. */
export const markRecordDeleted = (
  sql: SqlExecutor,
  table: RecordTable,
  write: RecordWrite,
  clearedColumns: Columns = {},
): Promise<void> => updateRecord(sql, table, write, { ...clearedColumns, deletedAt: write.now });

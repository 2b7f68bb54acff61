import type { SqlExecutor } from "../../types/adapters";
import type { AmmoAdjustment, AmmoAdjustmentFields, Money, Timestamp } from "../../types/records";
import type { AdjustmentLogEntry } from "../../types/views";
import { markRecordDeleted, type RecordWrite, updateRecord, upsertRecord } from "../record-writes";
import { selectColumn, selectNumber, selectRow } from "../statements";

type RequiredFields = Pick<AmmoAdjustmentFields, "lotId" | "delta" | "reason" | "at">;

export const findAdjustment = (sql: SqlExecutor, id: string): Promise<AmmoAdjustment | null> =>
  selectRow(sql, "SELECT * FROM ammoAdjustments WHERE id = $id AND deletedAt IS NULL", { $id: id });

export const countAdjustments = (sql: SqlExecutor, lotId: string): Promise<number> =>
  selectNumber(
    sql,
    "SELECT count(*) FROM ammoAdjustments WHERE lotId = $lotId AND deletedAt IS NULL",
    { $lotId: lotId },
  );

export const listReceiptCosts = (sql: SqlExecutor, lotId: string): Promise<(Money | null)[]> =>
  selectColumn(
    sql,
    `SELECT totalCost FROM ammoAdjustments
     WHERE lotId = $lotId AND deletedAt IS NULL AND reason = 'received'`,
    { $lotId: lotId },
  );

/** Oldest first. */
export const listRecounts = (sql: SqlExecutor, lotId: string): Promise<AmmoAdjustment[]> =>
  sql.selectRows(
    `SELECT * FROM ammoAdjustments
     WHERE lotId = $lotId AND deletedAt IS NULL AND reason = 'manual' ORDER BY at`,
    { $lotId: lotId },
  );

export const listAdjustmentLog = (
  sql: SqlExecutor,
  lotId: string,
  limit: number,
): Promise<AdjustmentLogEntry[]> =>
  sql.selectRows(
    `SELECT ammoAdjustments.*,
       sessions.location AS sessionLocation,
       sessions.deletedAt AS sessionDeletedAt
     FROM ammoAdjustments LEFT JOIN sessions ON sessions.id = sessionId
     WHERE lotId = $lotId AND ammoAdjustments.deletedAt IS NULL
     ORDER BY at DESC, ammoAdjustments.createdAt DESC
     LIMIT $limit`,
    { $lotId: lotId, $limit: limit },
  );

export const getLatestRecountTimes = async (sql: SqlExecutor): Promise<Map<string, Timestamp>> => {
  const rows = await sql.selectRows<{ lotId: string; at: Timestamp }>(
    `SELECT lotId, max(at) AS at FROM ammoAdjustments
     WHERE sessionId IS NULL AND reason = 'manual' AND deletedAt IS NULL
     GROUP BY lotId`,
  );
  return new Map(rows.map((row) => [row.lotId, row.at]));
};

export const upsertAdjustment = (
  sql: SqlExecutor,
  write: RecordWrite,
  fields: RequiredFields & Partial<AmmoAdjustmentFields>,
): Promise<void> => upsertRecord(sql, "ammoAdjustments", write, fields);

export const updateAdjustmentDelta = (
  sql: SqlExecutor,
  write: RecordWrite,
  delta: number,
): Promise<void> => updateRecord(sql, "ammoAdjustments", write, { delta });

/** Keeps a session's original deductions at the session's date in the adjustment log. */
export const updateDeductionTimes = (
  sql: SqlExecutor,
  sessionId: string,
  startedAt: Timestamp,
): Promise<void> =>
  sql.execute(
    "UPDATE ammoAdjustments SET at = $at WHERE sessionId = $sessionId AND reason = 'session'",
    { $sessionId: sessionId, $at: startedAt },
  );

export const markAdjustmentDeleted = (sql: SqlExecutor, write: RecordWrite): Promise<void> =>
  markRecordDeleted(sql, "ammoAdjustments", write);

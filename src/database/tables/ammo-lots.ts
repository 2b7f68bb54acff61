import type { SqlExecutor } from "../../types/adapters";
import type { AmmoLotFields, DateString } from "../../types/records";
import type { AmmoLotWithStock } from "../../types/views";
import { markRecordDeleted, type RecordWrite, updateRecord, upsertRecord } from "../record-writes";
import { selectColumn, selectNumber, selectRow } from "../statements";

const LOT_ADJUSTMENTS = "FROM ammoAdjustments WHERE lotId = ammoLots.id AND deletedAt IS NULL";
const LOT_RECEIPTS = `${LOT_ADJUSTMENTS} AND reason = 'received'`;

export const LOT_COST_PER_ROUND = `
  (SELECT total(totalCost) / sum(delta) ${LOT_RECEIPTS} AND totalCost IS NOT NULL)`;

// MATERIALIZED keeps SQLite from evaluating the balance subquery once for each use.
const buildLotQuery = (condition: string): string => `
  WITH lots AS MATERIALIZED (
    SELECT ammoLots.*,
      (SELECT total(delta) ${LOT_ADJUSTMENTS}) AS balance,
      (SELECT total(delta) ${LOT_RECEIPTS}) AS quantityReceived,
      ${LOT_COST_PER_ROUND} AS costPerRound
    FROM ammoLots
    WHERE ${condition}
  )
  SELECT *, max(0, balance) AS quantityOnHand FROM lots ORDER BY receivedOn, createdAt`;

export const listAmmoLots = (sql: SqlExecutor): Promise<AmmoLotWithStock[]> =>
  sql.selectRows(buildLotQuery("deletedAt IS NULL"));

export const listLotsIncludingDeleted = (sql: SqlExecutor): Promise<AmmoLotWithStock[]> =>
  sql.selectRows(buildLotQuery("TRUE"));

export const listLotsWithThreshold = (sql: SqlExecutor): Promise<AmmoLotWithStock[]> =>
  sql.selectRows(buildLotQuery("deletedAt IS NULL AND lowStockThreshold IS NOT NULL"));

/** Includes deleted lots, so that deleting a lot does not change what a session cost. */
export const listSessionLots = (sql: SqlExecutor, sessionId: string): Promise<AmmoLotWithStock[]> =>
  sql.selectRows(buildLotQuery("id IN (SELECT lotId FROM sessionLines WHERE sessionId = $id)"), {
    $id: sessionId,
  });

export const findAmmoLot = (sql: SqlExecutor, id: string): Promise<AmmoLotWithStock | null> =>
  selectRow(sql, buildLotQuery("deletedAt IS NULL AND id = $id"), { $id: id });

/** Includes a deleted lot, so that restoring it does not add a second first receipt. */
export const findFirstReceiptId = async (sql: SqlExecutor, id: string): Promise<string | null> => {
  const statement = "SELECT firstReceiptId FROM ammoLots WHERE id = $id";
  const [firstReceiptId] = await selectColumn<string>(sql, statement, { $id: id });
  return firstReceiptId ?? null;
};

export const countAmmoLots = (sql: SqlExecutor): Promise<number> =>
  selectNumber(sql, "SELECT count(*) FROM ammoLots WHERE deletedAt IS NULL");

export const sumQuantityOnHand = (sql: SqlExecutor): Promise<number> =>
  selectNumber(
    sql,
    `SELECT sum(max(0, (SELECT total(delta) ${LOT_ADJUSTMENTS})))
     FROM ammoLots WHERE deletedAt IS NULL`,
  );

export const listRecentBrands = (sql: SqlExecutor): Promise<string[]> =>
  selectColumn(
    sql,
    `SELECT brand FROM ammoLots WHERE deletedAt IS NULL
     GROUP BY brand COLLATE NOCASE ORDER BY max(createdAt) DESC`,
  );

export const upsertAmmoLot = (
  sql: SqlExecutor,
  write: RecordWrite,
  fields: AmmoLotFields,
): Promise<void> => upsertRecord(sql, "ammoLots", write, fields);

export const updateLotReceivedOn = (
  sql: SqlExecutor,
  write: RecordWrite,
  receivedOn: DateString,
): Promise<void> => updateRecord(sql, "ammoLots", write, { receivedOn });

export const markAmmoLotDeleted = (sql: SqlExecutor, write: RecordWrite): Promise<void> =>
  markRecordDeleted(sql, "ammoLots", write, { notes: "" });

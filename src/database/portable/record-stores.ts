import type { SqlExecutor } from "../../types/adapters";
import type { AmmoAdjustment, Session, SessionLine } from "../../types/records";
import { groupBy } from "../../utils/collections";
import type { RecordData, RecordType } from "../../validation/record-schemas";
import type { RecordTable } from "../record-writes";
import { type Columns, replaceRows } from "../statements";
import { toFirearmColumns } from "../tables/firearms";
import { toEventColumns } from "../tables/maintenance-events";
import { toReminderColumns } from "../tables/reminder-rules";

/** Reads and replaces whole records, tombstones included, a batch at a time. */
export type RecordStore<Data> = {
  table: RecordTable;
  readRecords: (sql: SqlExecutor, ids: string[]) => Promise<Data[]>;
  replaceRecords: (sql: SqlExecutor, records: Data[]) => Promise<void>;
};

const IN_IDS = "IN (SELECT value FROM json_each($ids))";

const selectByIds = async (
  sql: SqlExecutor,
  table: RecordTable,
  ids: string[],
  idColumn = "id",
): Promise<Columns[]> => {
  const rows = await sql.selectRows<Columns>(`SELECT * FROM ${table} WHERE ${idColumn} ${IN_IDS}`, {
    $ids: JSON.stringify(ids),
  });
  rows.forEach((row) => delete row.isDirty);
  return rows;
};

type Conversions<Data> = {
  fromColumns: (columns: Columns) => object;
  toColumns: (data: Data) => object;
};

const createRowStore = <Data extends object>(
  table: RecordTable,
  { fromColumns, toColumns }: Conversions<Data> = {
    fromColumns: (columns) => columns,
    toColumns: (data) => data,
  },
): RecordStore<Data> => ({
  table,
  readRecords: async (sql, ids) => (await selectByIds(sql, table, ids)).map(fromColumns) as Data[],
  replaceRecords: (sql, records) => replaceRows(sql, table, records.map(toColumns)),
});

const sessionStore: RecordStore<RecordData["session"]> = {
  table: "sessions",

  readRecords: async (sql, ids) => {
    const lines = await sql.selectRows<SessionLine>(
      `SELECT id, sessionId, firearmId, lotId, caliber, rounds FROM sessionLines
       WHERE sessionId ${IN_IDS} ORDER BY sessionId, lineIndex`,
      { $ids: JSON.stringify(ids) },
    );
    const adjustments = (await selectByIds(
      sql,
      "ammoAdjustments",
      ids,
      "sessionId",
    )) as AmmoAdjustment[];
    const linesBySession = groupBy(lines, (line) => line.sessionId);
    const adjustmentsBySession = groupBy(adjustments, (adjustment) => adjustment.sessionId);
    return ((await selectByIds(sql, "sessions", ids)) as Session[]).map((session) => ({
      ...session,
      lines: linesBySession.get(session.id) ?? [],
      adjustments: adjustmentsBySession.get(session.id) ?? [],
    }));
  },

  replaceRecords: async (sql, sessions) => {
    const parameters = { $ids: JSON.stringify(sessions.map(({ id }) => id)) };
    await sql.execute(`DELETE FROM sessionLines WHERE sessionId ${IN_IDS}`, parameters);
    await sql.execute(`DELETE FROM ammoAdjustments WHERE sessionId ${IN_IDS}`, parameters);

    const sessionRows = sessions.map(({ lines, adjustments, ...session }) => session);
    const adjustmentRows = sessions.flatMap((session) => session.adjustments);
    const lineRows = sessions.flatMap(({ lines, startedAt, createdAt }) =>
      lines.map((line, lineIndex) => ({
        ...line,
        lineIndex,
        sessionStartedAt: startedAt,
        sessionCreatedAt: createdAt,
      })),
    );
    await replaceRows(sql, "sessions", sessionRows);
    await replaceRows(sql, "ammoAdjustments", adjustmentRows);
    await replaceRows(sql, "sessionLines", lineRows);
  },
};

export const RECORD_STORES: { [Type in RecordType]: RecordStore<RecordData[Type]> } = {
  firearm: createRowStore<RecordData["firearm"]>("firearms", {
    fromColumns: (row) => ({
      ...row,
      additionalCalibers: JSON.parse(String(row.additionalCalibers)),
    }),
    toColumns: toFirearmColumns,
  }),
  ammoLot: createRowStore("ammoLots"),
  ammoAdjustment: createRowStore("ammoAdjustments"),
  session: sessionStore,
  maintenanceEvent: createRowStore<RecordData["maintenanceEvent"]>("maintenanceEvents", {
    fromColumns: ({ partKey, ...row }) => ({
      ...row,
      skippedReminderIds: JSON.parse(String(row.skippedReminderIds)),
    }),
    toColumns: toEventColumns,
  }),
  reminderRule: createRowStore<RecordData["reminderRule"]>("reminderRules", {
    fromColumns: ({ partKey, ...row }) => ({ ...row, active: row.active === 1 }),
    toColumns: toReminderColumns,
  }),
  preferences: createRowStore("preferences"),
};

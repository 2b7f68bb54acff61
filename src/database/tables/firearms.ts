import type { SqlExecutor } from "../../types/adapters";
import type { DispositionFields, FirearmFields } from "../../types/records";
import type { FirearmWithRounds } from "../../types/views";
import { markRecordDeleted, type RecordWrite, updateRecord, upsertRecord } from "../record-writes";
import { type Columns, selectColumn, selectNumber, selectRow } from "../statements";

type FirearmRow = Omit<FirearmWithRounds, "additionalCalibers"> & { additionalCalibers: string };

const IS_OWNED = "deletedAt IS NULL AND disposition IS NULL";

const SELECT_FIREARMS = `
  SELECT firearms.*,
    startingRounds + (SELECT total(rounds) FROM sessionLines WHERE firearmId = firearms.id)
      AS totalRounds
  FROM firearms
  WHERE deletedAt IS NULL`;

const parseRow = (row: FirearmRow): FirearmWithRounds => ({
  ...row,
  additionalCalibers: JSON.parse(row.additionalCalibers) as string[],
});

export const toFirearmColumns = (fields: FirearmFields): Columns => ({
  ...fields,
  additionalCalibers: JSON.stringify(fields.additionalCalibers),
});

export const listFirearms = async (sql: SqlExecutor): Promise<FirearmWithRounds[]> =>
  (await sql.selectRows<FirearmRow>(SELECT_FIREARMS)).map(parseRow);

export const findFirearm = async (
  sql: SqlExecutor,
  id: string,
): Promise<FirearmWithRounds | null> => {
  const row = await selectRow<FirearmRow>(sql, `${SELECT_FIREARMS} AND id = $id`, { $id: id });
  return row && parseRow(row);
};

export const countFirearms = (sql: SqlExecutor): Promise<number> =>
  selectNumber(sql, "SELECT count(*) FROM firearms WHERE deletedAt IS NULL");

export const countOwnedFirearms = (sql: SqlExecutor): Promise<number> =>
  selectNumber(sql, `SELECT count(*) FROM firearms WHERE ${IS_OWNED}`);

export const listFirearmCalibers = (sql: SqlExecutor): Promise<string[]> =>
  selectColumn(
    sql,
    `SELECT caliber FROM firearms WHERE ${IS_OWNED}
     UNION
     SELECT value FROM firearms, json_each(additionalCalibers) WHERE ${IS_OWNED}`,
  );

export const upsertFirearm = (
  sql: SqlExecutor,
  write: RecordWrite,
  fields: FirearmFields,
): Promise<void> => upsertRecord(sql, "firearms", write, toFirearmColumns(fields));

export const updateDisposition = (
  sql: SqlExecutor,
  write: RecordWrite,
  fields: Omit<DispositionFields, "dispositionNote">,
): Promise<void> => updateRecord(sql, "firearms", write, fields);

export const markFirearmDeleted = (sql: SqlExecutor, write: RecordWrite): Promise<void> =>
  markRecordDeleted(sql, "firearms", write, {
    nickname: null,
    serial: null,
    purchasePrice: null,
    currentValue: null,
    notes: "",
    dispositionNote: "",
  });

import { getPartKey } from "../../domain/maintenance";
import type { SqlExecutor } from "../../types/adapters";
import type { MaintenanceEventFields } from "../../types/records";
import type { LastCleaning, MaintenanceEventWithRounds } from "../../types/views";
import { markRecordDeleted, type RecordWrite, updateRecord, upsertRecord } from "../record-writes";
import { type Columns, selectColumn, selectNumber, selectRow } from "../statements";

type EventRow = Omit<MaintenanceEventWithRounds, "skippedReminderIds"> & {
  skippedReminderIds: string;
};

export const VISIBLE_EVENTS = `
  maintenanceEvents AS events
  JOIN firearms ON firearms.id = events.firearmId AND firearms.deletedAt IS NULL
  WHERE events.deletedAt IS NULL`;

export const ROUNDS_AT_EVENT = `
  startingRounds + (
    SELECT total(rounds) FROM sessionLines
    WHERE firearmId = events.firearmId AND sessionStartedAt <= performedAt
  )`;

const SELECT_EVENTS = `SELECT events.*, ${ROUNDS_AT_EVENT} AS roundsAtEvent FROM ${VISIBLE_EVENTS}`;

const parseRow = (row: EventRow): MaintenanceEventWithRounds => ({
  ...row,
  skippedReminderIds: JSON.parse(row.skippedReminderIds) as string[],
});

export const toEventColumns = (fields: MaintenanceEventFields): Columns => ({
  ...fields,
  partKey: getPartKey(fields.part),
  skippedReminderIds: JSON.stringify(fields.skippedReminderIds),
});

export const findEvent = async (
  sql: SqlExecutor,
  id: string,
): Promise<MaintenanceEventWithRounds | null> => {
  const row = await selectRow<EventRow>(sql, `${SELECT_EVENTS} AND events.id = $id`, { $id: id });
  return row && parseRow(row);
};

export const listFirearmEvents = async (
  sql: SqlExecutor,
  firearmId: string,
  limit: number,
): Promise<MaintenanceEventWithRounds[]> => {
  const rows = await sql.selectRows<EventRow>(
    `${SELECT_EVENTS} AND firearmId = $firearmId
     ORDER BY performedAt DESC, events.createdAt DESC LIMIT $limit`,
    { $firearmId: firearmId, $limit: limit },
  );
  return rows.map(parseRow);
};

export const countEvents = (sql: SqlExecutor): Promise<number> =>
  selectNumber(sql, `SELECT count(*) FROM ${VISIBLE_EVENTS}`);

export const countFirearmEvents = (sql: SqlExecutor, firearmId: string): Promise<number> =>
  selectNumber(sql, `SELECT count(*) FROM ${VISIBLE_EVENTS} AND firearmId = $firearmId`, {
    $firearmId: firearmId,
  });

/** By firearm id. A firearm without a logged cleaning has no entry. */
export const getLastCleanings = async (
  sql: SqlExecutor,
  firearmIds: string[],
): Promise<Map<string, LastCleaning>> => {
  const rows = await sql.selectRows<LastCleaning & { firearmId: string }>(
    `SELECT firearmId, date,
       (SELECT total(rounds) FROM sessionLines
        WHERE firearmId = cleaning.firearmId AND sessionStartedAt > performedAt) AS roundsSince
     FROM json_each($firearmIds) AS firearmIds
     JOIN maintenanceEvents AS cleaning ON cleaning.rowid = (
       SELECT rowid FROM maintenanceEvents
       WHERE firearmId = firearmIds.value AND deletedAt IS NULL AND kind = 'cleaning'
       ORDER BY performedAt DESC LIMIT 1
     )`,
    { $firearmIds: JSON.stringify(firearmIds) },
  );
  return new Map(rows.map(({ firearmId, ...cleaning }) => [firearmId, cleaning]));
};

export const upsertEvent = (
  sql: SqlExecutor,
  write: RecordWrite,
  fields: MaintenanceEventFields,
): Promise<void> => upsertRecord(sql, "maintenanceEvents", write, toEventColumns(fields));

/** `write` is the deletion of the firearm, whose events are hidden from then on. */
export const clearFirearmEventNotes = async (
  sql: SqlExecutor,
  { id: firearmId, now }: RecordWrite,
): Promise<void> => {
  const eventIds = await selectColumn<string>(
    sql,
    "SELECT id FROM maintenanceEvents WHERE firearmId = $firearmId AND notes <> ''",
    { $firearmId: firearmId },
  );
  for (const id of eventIds) {
    await updateRecord(sql, "maintenanceEvents", { id, now }, { notes: "" });
  }
};

export const markEventDeleted = (sql: SqlExecutor, write: RecordWrite): Promise<void> =>
  markRecordDeleted(sql, "maintenanceEvents", write, { notes: "" });

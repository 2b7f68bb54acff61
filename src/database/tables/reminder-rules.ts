import { getPartKey } from "../../domain/maintenance";
import type { SqlExecutor } from "../../types/adapters";
import type { ReminderRuleFields } from "../../types/records";
import type { ReminderWithHistory } from "../../types/views";
import { markRecordDeleted, type RecordWrite, upsertRecord } from "../record-writes";
import type { Columns } from "../statements";

type ReminderRow = Omit<ReminderWithHistory, "active"> & { active: number };

const SELECT_REMINDERS = `
  SELECT rules.*, nickname, make, model, acquiredOn,
    firearms.createdAt AS firearmCreatedAt,
    lastEvent.date AS lastDoneAt,
    CASE WHEN lastEvent.id IS NULL
      THEN (SELECT total(rounds) FROM sessionLines
            WHERE firearmId = rules.firearmId AND sessionCreatedAt > rules.createdAt)
      ELSE (SELECT total(rounds) FROM sessionLines
            WHERE firearmId = rules.firearmId AND sessionStartedAt > lastEvent.performedAt)
    END AS roundsSinceLast
  FROM reminderRules AS rules
  JOIN firearms ON firearms.id = rules.firearmId AND firearms.deletedAt IS NULL
  LEFT JOIN maintenanceEvents AS lastEvent ON lastEvent.rowid = (
    SELECT rowid FROM maintenanceEvents
    WHERE firearmId = rules.firearmId AND deletedAt IS NULL AND kind = rules.kind
      AND (rules.partKey IS NULL OR partKey = rules.partKey)
      AND instr(skippedReminderIds, rules.id) = 0
    ORDER BY performedAt DESC LIMIT 1
  )
  WHERE rules.deletedAt IS NULL AND firearms.disposition IS NULL`;

export const toReminderColumns = (fields: ReminderRuleFields): Columns => ({
  ...fields,
  partKey: getPartKey(fields.part),
  active: Number(fields.active),
});

/** Without `firearmIds`, returns the reminders of every firearm. */
export const listRemindersWithHistory = async (
  sql: SqlExecutor,
  firearmIds?: string[],
): Promise<ReminderWithHistory[]> => {
  const rows = firearmIds
    ? await sql.selectRows<ReminderRow>(
        `${SELECT_REMINDERS} AND rules.firearmId IN (SELECT value FROM json_each($firearmIds))`,
        { $firearmIds: JSON.stringify(firearmIds) },
      )
    : await sql.selectRows<ReminderRow>(SELECT_REMINDERS);
  return rows.map((row) => ({ ...row, active: row.active === 1 }));
};

export const upsertReminder = (
  sql: SqlExecutor,
  write: RecordWrite,
  fields: ReminderRuleFields,
): Promise<void> => upsertRecord(sql, "reminderRules", write, toReminderColumns(fields));

export const markReminderDeleted = (sql: SqlExecutor, write: RecordWrite): Promise<void> =>
  markRecordDeleted(sql, "reminderRules", write);

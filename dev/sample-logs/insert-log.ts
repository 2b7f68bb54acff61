import type { Database } from "../../src/database/database";
import { toEventColumns } from "../../src/database/tables/maintenance-events";
import { toReminderColumns } from "../../src/database/tables/reminder-rules";
import type { SqlExecutor } from "../../src/types/adapters";

import type { GeneratedLog } from "./generate-log";

const insertRows = async (sql: SqlExecutor, table: string, rows: object[]): Promise<void> => {
  const columns = Object.keys(rows[0] ?? {});
  await sql.execute(
    `INSERT INTO ${table} (${columns.join(", ")})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join(", ")} FROM json_each($rows)`,
    { $rows: JSON.stringify(rows) },
  );
};

/** One statement for each table: saving a large log through the services would take minutes. */
export const insertLog = (
  database: Database,
  { sessions, ...tables }: GeneratedLog,
): Promise<void> =>
  database.write(async (sql) => {
    const rowsByTable = {
      ...tables,
      maintenanceEvents: tables.maintenanceEvents.map(toEventColumns),
      reminderRules: tables.reminderRules.map(toReminderColumns),
      sessions: sessions.map(({ lines: _lines, ...session }) => session),
      sessionLines: sessions.flatMap(({ lines, startedAt, createdAt }) =>
        lines.map((line, lineIndex) => ({
          ...line,
          lineIndex,
          sessionStartedAt: startedAt,
          sessionCreatedAt: createdAt,
        })),
      ),
    };
    for (const [table, rows] of Object.entries(rowsByTable)) {
      await insertRows(sql, table, rows);
    }
  });

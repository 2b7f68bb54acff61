import type { SqlExecutor } from "../types/adapters";
import { UserFacingError } from "../utils/errors";

import { selectNumber } from "./statements";
import { runInTransaction } from "./transaction";

/** Applies all pending migrations in one transaction. `user_version` counts the applied ones. */
export const applyMigrations = async (sql: SqlExecutor, migrations: string[]): Promise<void> => {
  const appliedCount = await selectNumber(sql, "PRAGMA user_version");
  if (appliedCount > migrations.length) {
    throw new UserFacingError(
      `user_version=${appliedCount} exceeds migration count=${migrations.length}`,
      { userMessage: "This log was saved by a newer RangeTally. Update the app to open it." },
    );
  }
  if (appliedCount === migrations.length) {
    return;
  }
  await runInTransaction(sql, async () => {
    for (const migration of migrations.slice(appliedCount)) {
      await sql.executeScript(migration);
    }
    await sql.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
};

import type { SqlExecutor } from "../types/adapters";

export type SqlTask<Result> = (sql: SqlExecutor) => Promise<Result>;

export const runInTransaction = async <Result>(
  sql: SqlExecutor,
  task: SqlTask<Result>,
): Promise<Result> => {
  await sql.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await task(sql);
    await sql.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has rolled back already, and ROLLBACK fails.
    await sql.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
};

import { DatabaseSync } from "node:sqlite";

import type { DatabaseAdapter, SqlExecutor } from "../../src/types/adapters";

const createExecutor = (connection: DatabaseSync): SqlExecutor => ({
  executeScript: async (script) => connection.exec(script),
  execute: async (statement, parameters = {}) => {
    connection.prepare(statement).run(parameters);
  },
  selectRows: async <Row>(statement: string, parameters = {}) =>
    connection.prepare(statement).all(parameters) as Row[],
});

// expo-sqlite leaves foreign keys off.
const openSqlite = (filePath: string): DatabaseSync =>
  new DatabaseSync(filePath, { enableForeignKeyConstraints: false });

export const createFileDatabase = (filePath: string): DatabaseAdapter => ({
  openConnection: async () => {
    const connection = openSqlite(filePath);
    return { ...createExecutor(connection), close: async () => connection.close() };
  },
});

/** Keeps its content when closed, so a test can restart the app on it. */
export const createMemoryDatabase = (): DatabaseAdapter => {
  const connection = openSqlite(":memory:");
  return {
    openConnection: async () => ({ ...createExecutor(connection), close: async () => undefined }),
  };
};

import { existsSync, rmSync } from "node:fs";
import { DatabaseSync } from "node:sqlite";

import type { DatabaseAdapter, SqlExecutor } from "../../src/types/adapters";

const createExecutor = (getConnection: () => DatabaseSync): SqlExecutor => ({
  executeScript: async (script) => getConnection().exec(script),
  execute: async (statement, parameters = {}) => {
    getConnection().prepare(statement).run(parameters);
  },
  selectRows: async <Row>(statement: string, parameters = {}) =>
    getConnection().prepare(statement).all(parameters) as Row[],
});

// expo-sqlite leaves foreign keys off.
const openSqlite = (filePath: string): DatabaseSync =>
  new DatabaseSync(filePath, { enableForeignKeyConstraints: false });

export const createFileDatabase = (filePath: string): DatabaseAdapter => ({
  exists: async () => existsSync(filePath),
  deleteDatabase: async () => rmSync(filePath, { force: true }),
  openConnection: async () => {
    const connection = openSqlite(filePath);
    return { ...createExecutor(() => connection), close: async () => connection.close() };
  },
});

/** Keeps its content when closed, so a test can restart the app on it. */
export const createMemoryDatabase = (): DatabaseAdapter => {
  let connection: DatabaseSync | null = null;
  return {
    exists: async () => connection !== null,
    deleteDatabase: async () => {
      connection = null;
    },
    openConnection: async () => {
      const sharedConnection = (connection ??= openSqlite(":memory:"));
      let isClosed = false;
      const getOpenConnection = (): DatabaseSync => {
        if (isClosed) {
          throw new Error("The in-memory connection is closed");
        }
        return sharedConnection;
      };
      return {
        ...createExecutor(getOpenConnection),
        close: async () => {
          isClosed = true;
        },
      };
    },
  };
};

import { openDatabaseAsync } from "expo-sqlite";

import type { DatabaseAdapter } from "../types/adapters";

export const createSqliteDatabase = (fileName: string): DatabaseAdapter => ({
  openConnection: async () => {
    // A cached connection could be closed under a restart that has already picked it up.
    const connection = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      executeScript: (script) => connection.execAsync(script),
      execute: async (statement, parameters = {}) => {
        await connection.runAsync(statement, parameters);
      },
      selectRows: (statement, parameters = {}) => connection.getAllAsync(statement, parameters),
      close: () => connection.closeAsync(),
    };
  },
});

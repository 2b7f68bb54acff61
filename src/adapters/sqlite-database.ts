import { File } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseAdapter } from "../types/adapters";

const getDatabaseFile = (fileName: string): File =>
  new File(`file://${defaultDatabaseDirectory}`, fileName);

export const createSqliteDatabase = (fileName: string): DatabaseAdapter => ({
  exists: async () => getDatabaseFile(fileName).exists,

  deleteDatabase: async () =>
    [fileName, `${fileName}-wal`, `${fileName}-shm`]
      .map(getDatabaseFile)
      .filter((file) => file.exists)
      .forEach((file) => file.delete()),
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

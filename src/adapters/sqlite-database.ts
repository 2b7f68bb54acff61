import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import type { DatabaseAdapter, SqlConnection } from "../types/adapters";

// plugins/with-private-storage.js excludes this directory from iCloud backups.
const getDatabaseDirectory = (): Directory => new Directory(Paths.document, "SQLite");

export const openSqliteConnection = async (
  fileName: string,
  directoryUri?: string,
): Promise<SqlConnection> => {
  // A cached connection could be closed under a restart that has already picked it up.
  const connection = await openDatabaseAsync(fileName, { useNewConnection: true }, directoryUri);
  return {
    executeScript: (script) => connection.execAsync(script),
    execute: async (statement, parameters = {}) => {
      await connection.runAsync(statement, parameters);
    },
    selectRows: (statement, parameters = {}) => connection.getAllAsync(statement, parameters),
    close: () => connection.closeAsync(),
  };
};

export const createSqliteDatabase = (fileName: string): DatabaseAdapter => ({
  exists: async () => new File(getDatabaseDirectory(), fileName).exists,

  openConnection: () => openSqliteConnection(fileName, getDatabaseDirectory().uri),

  deleteDatabase: async () =>
    [fileName, `${fileName}-wal`, `${fileName}-shm`]
      .map((name) => new File(getDatabaseDirectory(), name))
      .filter((file) => file.exists)
      .forEach((file) => file.delete()),
});

import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import { createSqliteDatabase } from "./sqlite-database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const database = createSqliteDatabase("log.db");

const listFileNames = () => new Directory(Paths.document, "SQLite").list().map(({ name }) => name);

beforeEach(async () => {
  openDatabaseAsync.mockImplementation(async (fileName, _options, directoryUri) => {
    for (const suffix of ["", "-wal", "-shm"]) {
      new File(directoryUri, fileName + suffix).create({ intermediates: true });
    }
    return {};
  });
  await database.deleteDatabase();
});

it("reports no database before the first connection", async () => {
  expect(await database.exists()).toBe(false);
});

// A false answer here would make the next launch replace the encryption key.
it("finds the database in the directory where it was created", async () => {
  await database.openConnection();

  expect(await database.exists()).toBe(true);
});

it("keeps its files in the directory that iCloud backups exclude", async () => {
  await database.openConnection();

  expect(listFileNames()).toEqual(["log.db", "log.db-wal", "log.db-shm"]);
});

it("deletes the write-ahead log with the database", async () => {
  await database.openConnection();

  await database.deleteDatabase();

  expect(listFileNames()).toEqual([]);
});

import { createTestAdapters } from "../../test/support/test-services";

import { createEncryptedDatabase } from "./encrypted-database";

/** node:sqlite has no SQLCipher, so this answers its pragma and records the scripts. */
const createCipherAdapters = () => {
  const { database, ...adapters } = createTestAdapters();
  const scripts = [];
  const openConnection = async () => ({
    ...(await database.openConnection()),
    executeScript: async (script) => scripts.push(script),
    selectRows: async () => [{ cipher_version: "4" }],
  });
  return { ...adapters, database: { ...database, openConnection }, scripts };
};

it("applies a 256-bit key before any other statement", async () => {
  const adapters = createCipherAdapters();

  await createEncryptedDatabase(adapters).openConnection();

  expect(adapters.scripts[0]).toMatch(/^PRAGMA key = "x'[0-9a-f]{64}'"$/);
});

it("reuses the key of an existing database", async () => {
  const adapters = createCipherAdapters();
  await createEncryptedDatabase(adapters).openConnection();

  await createEncryptedDatabase(adapters).openConnection();

  expect(adapters.scripts[1]).toBe(adapters.scripts[0]);
});

it("never regenerates a missing key", async () => {
  const adapters = createCipherAdapters();
  await adapters.database.openConnection();

  await expect(createEncryptedDatabase(adapters).openConnection()).rejects.toThrow(
    "databaseKey is missing",
  );

  expect(await adapters.secureStore.getItem("databaseKey")).toBeNull();
});

it("refuses SQLite without SQLCipher", async () => {
  await expect(createEncryptedDatabase(createTestAdapters()).openConnection()).rejects.toThrow(
    "cipher_version",
  );
});

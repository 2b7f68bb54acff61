import { createMemoryDatabase } from "../../dev/stand-ins/node-database";

import { applyMigrations } from "./apply-migrations";
import { selectColumn } from "./statements";

const listTables = (sql) => selectColumn(sql, "SELECT name FROM sqlite_schema ORDER BY name");

const createMigratedConnection = async () => {
  const sql = await createMemoryDatabase().openConnection();
  await applyMigrations(sql, ["CREATE TABLE first (id)"]);
  return sql;
};

it("applies only the pending migrations", async () => {
  const sql = await createMigratedConnection();

  await applyMigrations(sql, ["CREATE TABLE first (id)", "CREATE TABLE second (id)"]);

  expect(await listTables(sql)).toEqual(["first", "second"]);
});

it("changes nothing when a later migration fails", async () => {
  const sql = await createMigratedConnection();

  await expect(
    applyMigrations(sql, ["CREATE TABLE first (id)", "CREATE TABLE second (id)", "NOT SQL"]),
  ).rejects.toThrow("syntax error");

  expect(await listTables(sql)).toEqual(["first"]);
});

it("refuses a database from a newer release", async () => {
  const sql = await createMigratedConnection();

  await expect(applyMigrations(sql, [])).rejects.toThrow(
    "user_version=1 exceeds migration count=0",
  );
});

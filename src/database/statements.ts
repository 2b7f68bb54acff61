import type { SqlExecutor, SqlParameters, SqlValue } from "../types/adapters";

/** Keys are column names and become SQL text, so they must never come from user input. */
export type Columns = Record<string, SqlValue>;

export const toParameters = (columns: Columns): SqlParameters =>
  Object.fromEntries(Object.entries(columns).map(([name, value]) => [`$${name}`, value]));

export const buildInsert = (table: string, columns: Columns): string => {
  const names = Object.keys(columns);
  const placeholders = names.map((name) => `$${name}`);
  return `INSERT INTO ${table} (${names.join(", ")}) VALUES (${placeholders.join(", ")})`;
};

export const buildAssignments = (columns: Columns): string =>
  Object.keys(columns)
    .map((name) => `${name} = $${name}`)
    .join(", ");

/** One statement for all `rows`, which must have the same keys. */
export const replaceRows = async (
  sql: SqlExecutor,
  table: string,
  rows: object[],
): Promise<void> => {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const names = Object.keys(firstRow);
  await sql.execute(
    `REPLACE INTO ${table} (${names.join(", ")})
     SELECT ${names.map((name) => `value ->> '${name}'`).join(", ")} FROM json_each($rows)`,
    { $rows: JSON.stringify(rows) },
  );
};

export const selectRow = async <Row>(
  sql: SqlExecutor,
  statement: string,
  parameters?: SqlParameters,
): Promise<Row | null> => {
  const [row] = await sql.selectRows<Row>(statement, parameters);
  return row ?? null;
};

/** Returns the values of a statement that selects one column. */
export const selectColumn = async <Value>(
  sql: SqlExecutor,
  statement: string,
  parameters?: SqlParameters,
): Promise<Value[]> => {
  const rows = await sql.selectRows<Record<string, Value>>(statement, parameters);
  return rows.flatMap((row) => Object.values(row));
};

/** Returns the value of a `count` or `sum` statement. A sum over no rows is 0. */
export const selectNumber = async (
  sql: SqlExecutor,
  statement: string,
  parameters?: SqlParameters,
): Promise<number> => {
  const [value] = await selectColumn<number | null>(sql, statement, parameters);
  return value ?? 0;
};

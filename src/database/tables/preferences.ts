import type { SqlExecutor } from "../../types/adapters";
import type { Timestamp } from "../../types/records";
import { upsertRecord } from "../record-writes";
import { selectColumn } from "../statements";

// Every phone uses this id, so a sync merges their preferences into one record.
const PREFERENCES_ID = "00000000-0000-4000-8000-000000000001";
const DEFAULT_CURRENCY = "USD";

export const getCurrency = async (sql: SqlExecutor): Promise<string> => {
  const statement = "SELECT currency FROM preferences WHERE id = $id";
  const [currency] = await selectColumn<string>(sql, statement, { $id: PREFERENCES_ID });
  return currency ?? DEFAULT_CURRENCY;
};

export const setCurrency = (sql: SqlExecutor, now: Timestamp, currency: string): Promise<void> =>
  upsertRecord(sql, "preferences", { id: PREFERENCES_ID, now }, { currency });

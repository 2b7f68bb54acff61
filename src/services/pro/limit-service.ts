import type { Database } from "../../database/database";
import { countAmmoLots } from "../../database/tables/ammo-lots";
import { countFirearms } from "../../database/tables/firearms";
import { countEvents } from "../../database/tables/maintenance-events";
import { countSessions } from "../../database/tables/sessions";
import type { SqlTask } from "../../database/transaction";
import { findExceededLimit, FreeLimitError, type Usage } from "../../domain/free-limits";
import type { SqlExecutor } from "../../types/adapters";
import type { LimitName } from "../../types/billing";

import type { EntitlementService } from "./entitlement-service";

export const getUsage = async (sql: SqlExecutor): Promise<Usage> => ({
  firearms: await countFirearms(sql),
  lots: await countAmmoLots(sql),
  entries: (await countSessions(sql)) + (await countEvents(sql)),
});

const runWithinLimits = async <Result>(
  sql: SqlExecutor,
  task: SqlTask<Result>,
): Promise<Result> => {
  const before = await getUsage(sql);
  const result = await task(sql);
  const after = await getUsage(sql);
  const exceededLimit = findExceededLimit(before, after);
  if (exceededLimit) {
    throw new FreeLimitError(exceededLimit, after[exceededLimit]);
  }
  return result;
};

export const createLimitService = (database: Database, { isPro }: EntitlementService) => ({
  loadUsage: (): Promise<Usage> => database.read(getUsage),

  canCreateRecord: async (limit: LimitName): Promise<boolean> => {
    if (isPro()) {
      return true;
    }
    const usage = await database.read(getUsage);
    return !findExceededLimit(usage, { ...usage, [limit]: usage[limit] + 1 });
  },

  /** Like `database.write`, but rolls back with a FreeLimitError when `task` passes a limit. */
  writeWithinLimits: <Result>(task: SqlTask<Result>): Promise<Result> =>
    database.write((sql) => (isPro() ? task(sql) : runWithinLimits(sql, task))),
});

export type LimitService = ReturnType<typeof createLimitService>;

import type { Database } from "../../src/database/database";
import { RECORD_STORES } from "../../src/database/portable/record-stores";

import type { GeneratedLog } from "./generate-log";

/** Writes in bulk: saving a large log through the services would take minutes in the preview. */
export const insertLog = (database: Database, log: GeneratedLog): Promise<void> =>
  database.write(async (sql) => {
    const sessions = log.sessions.map((session) => ({ ...session, adjustments: [] }));
    await RECORD_STORES.firearm.replaceRecords(sql, log.firearms);
    await RECORD_STORES.ammoLot.replaceRecords(sql, log.ammoLots);
    await RECORD_STORES.session.replaceRecords(sql, sessions);
    await RECORD_STORES.ammoAdjustment.replaceRecords(sql, log.ammoAdjustments);
    await RECORD_STORES.maintenanceEvent.replaceRecords(sql, log.maintenanceEvents);
    await RECORD_STORES.reminderRule.replaceRecords(sql, log.reminderRules);
  });

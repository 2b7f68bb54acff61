import {
  countAmmoLots,
  listLotsWithThreshold,
  sumQuantityOnHand,
} from "../../database/tables/ammo-lots";
import { countOwnedFirearms } from "../../database/tables/firearms";
import { countSessions, listSessions } from "../../database/tables/sessions";
import { isLowOnStock } from "../../domain/inventory";
import { needsAttention, type ReminderStatus } from "../../domain/reminder-status";
import type { AmmoLotWithStock, SessionWithLines } from "../../types/views";
import { listReminderStatuses } from "../reminders/reminder-statuses";
import type { ServiceContext } from "../service-context";

export type HomeSummary = {
  firearmCount: number;
  lotCount: number;
  roundsOnHand: number;
  sessionCount: number;
  lastSession: SessionWithLines | null;
  lowStockLots: AmmoLotWithStock[];
  dueReminders: ReminderStatus[];
  nextReminder: ReminderStatus | null;
};

export const createHomeService = ({ database, clock }: ServiceContext) => ({
  loadHome: (): Promise<HomeSummary> =>
    database.read(async (sql) => {
      const reminders = await listReminderStatuses(sql, clock.now());
      return {
        firearmCount: await countOwnedFirearms(sql),
        lotCount: await countAmmoLots(sql),
        roundsOnHand: await sumQuantityOnHand(sql),
        sessionCount: await countSessions(sql),
        lastSession: (await listSessions(sql, 1))[0] ?? null,
        lowStockLots: (await listLotsWithThreshold(sql)).filter(isLowOnStock).reverse(),
        dueReminders: reminders.filter(needsAttention),
        nextReminder: reminders.find(({ state }) => state === "upcoming") ?? null,
      };
    }),
});

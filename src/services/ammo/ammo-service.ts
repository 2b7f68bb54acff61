import { subDays } from "date-fns/subDays";

import {
  countAdjustments,
  findAdjustment,
  listAdjustmentLog,
  listReceiptCosts,
} from "../../database/tables/ammo-adjustments";
import {
  findAmmoLot,
  listAmmoLots,
  listRecentBrands,
  markAmmoLotDeleted,
} from "../../database/tables/ammo-lots";
import { listFirearmCalibers } from "../../database/tables/firearms";
import { getCurrency } from "../../database/tables/preferences";
import { countSessionsByLine, sumLotRounds } from "../../database/tables/session-lines";
import { listSessionsByLine } from "../../database/tables/sessions";
import { type CaliberGroup, groupLotsByCaliber } from "../../domain/ammo-lot";
import { type CostTotal, getStockValue, sumCosts } from "../../domain/cost";
import { estimateDaysLeft, USAGE_WINDOW_DAYS } from "../../domain/stock-forecast";
import type { AmmoAdjustment } from "../../types/records";
import type { AdjustmentLogEntry, AmmoLotWithStock, SessionWithLines } from "../../types/views";
import type { AmmoLotInput } from "../../validation/ammo-forms";
import type { ServiceContext } from "../service-context";

import { requireAmmoLot, writeAmmoLot } from "./write-stock";

export type AmmoList = {
  groups: CaliberGroup[];
  depletedLots: AmmoLotWithStock[];
  stockValue: CostTotal;
  currency: string;
};

export type AmmoDetail = {
  lot: AmmoLotWithStock;
  roundsFired: number;
  daysLeft: number | null;
  totalPaid: CostTotal;
  currency: string;
  sessionCount: number;
  adjustmentCount: number;
  adjustments: AdjustmentLogEntry[];
  sessions: SessionWithLines[];
};

export type AmmoFormContext = {
  lot: AmmoLotWithStock | null;
  firstReceipt: AmmoAdjustment | null;
  firearmCalibers: string[];
  recentBrands: string[];
  currency: string;
};

export const createAmmoService = ({ database, clock, crypto, limits }: ServiceContext) => ({
  loadAmmoList: async (): Promise<AmmoList> => {
    const lots = await database.read(listAmmoLots);
    return {
      groups: groupLotsByCaliber(lots.filter((lot) => lot.quantityOnHand > 0)),
      depletedLots: lots.filter((lot) => lot.quantityOnHand === 0).reverse(),
      stockValue: getStockValue(lots),
      currency: await database.read(getCurrency),
    };
  },

  loadAmmoDetail: (id: string, historyLimit: number): Promise<AmmoDetail | null> =>
    database.read(async (sql) => {
      const lot = await findAmmoLot(sql, id);
      if (!lot) {
        return null;
      }
      const usageWindowStart = subDays(clock.now(), USAGE_WINDOW_DAYS).getTime();
      return {
        lot,
        roundsFired: await sumLotRounds(sql, id),
        daysLeft: estimateDaysLeft(
          lot.quantityOnHand,
          await sumLotRounds(sql, id, usageWindowStart),
        ),
        totalPaid: sumCosts(await listReceiptCosts(sql, id)),
        currency: await getCurrency(sql),
        sessionCount: await countSessionsByLine(sql, "lotId", id),
        adjustmentCount: await countAdjustments(sql, id),
        adjustments: await listAdjustmentLog(sql, id, historyLimit),
        sessions: await listSessionsByLine(sql, "lotId", id, historyLimit),
      };
    }),

  loadAmmoForm: (id: string): Promise<AmmoFormContext> =>
    database.read(async (sql) => {
      const lot = await findAmmoLot(sql, id);
      return {
        lot,
        firstReceipt: lot && (await findAdjustment(sql, lot.firstReceiptId)),
        firearmCalibers: await listFirearmCalibers(sql),
        recentBrands: await listRecentBrands(sql),
        currency: await getCurrency(sql),
      };
    }),

  saveAmmoLot: (id: string, input: AmmoLotInput): Promise<AmmoLotWithStock> =>
    limits.writeWithinLimits(async (sql) => {
      await writeAmmoLot(sql, { id, now: clock.now() }, input, crypto);
      return requireAmmoLot(sql, id);
    }),

  deleteAmmoLot: (id: string): Promise<void> =>
    database.write((sql) => markAmmoLotDeleted(sql, { id, now: clock.now() })),
});

import {
  findAdjustment,
  listRecounts,
  markAdjustmentDeleted,
  upsertAdjustment,
} from "../../database/tables/ammo-adjustments";
import { findAmmoLot, updateLotReceivedOn } from "../../database/tables/ammo-lots";
import { getCurrency } from "../../database/tables/preferences";
import { getRecountDelta } from "../../domain/recounts";
import type { AmmoAdjustment } from "../../types/records";
import type { AmmoLotWithStock } from "../../types/views";
import type { ReceiptInput, RecountInput } from "../../validation/ammo-forms";
import type { ServiceContext } from "../service-context";

import { prepareAdjustment, requireAmmoLot, writeReceipt } from "./write-stock";

export type AdjustmentKey = { lotId: string; adjustmentId: string };

export type AdjustmentFormContext = {
  lot: AmmoLotWithStock;
  adjustment: AmmoAdjustment | null;
  recounts: AmmoAdjustment[];
  currency: string;
};

/** Receipts and recounts. Each write resolves with the lot as it is afterwards. */
export const createStockService = ({ database, clock }: ServiceContext) => ({
  loadAdjustmentForm: (key: AdjustmentKey): Promise<AdjustmentFormContext | null> =>
    database.read(async (sql) => {
      const lot = await findAmmoLot(sql, key.lotId);
      const adjustment = await findAdjustment(sql, key.adjustmentId);
      const recounts = await listRecounts(sql, key.lotId);
      return lot && { lot, adjustment, recounts, currency: await getCurrency(sql) };
    }),

  saveReceipt: (key: AdjustmentKey, input: ReceiptInput): Promise<AmmoLotWithStock> =>
    database.write(async (sql) => {
      const now = clock.now();
      const lot = await requireAmmoLot(sql, key.lotId);
      await writeReceipt(sql, { id: key.adjustmentId, now }, lot, input);
      if (key.adjustmentId === lot.firstReceiptId && input.receivedOn !== lot.receivedOn) {
        await updateLotReceivedOn(sql, { id: lot.id, now }, input.receivedOn);
      }
      return requireAmmoLot(sql, lot.id);
    }),

  saveRecount: (key: AdjustmentKey, { quantity }: RecountInput): Promise<AmmoLotWithStock> =>
    database.write(async (sql) => {
      const write = { id: key.adjustmentId, now: clock.now() };
      const lot = await requireAmmoLot(sql, key.lotId);
      const saved = await findAdjustment(sql, key.adjustmentId);
      const delta = getRecountDelta(lot, saved, quantity);
      await prepareAdjustment(sql, write.now, { lot, saved, delta });
      await upsertAdjustment(sql, write, {
        lotId: lot.id,
        reason: "manual",
        delta,
        countedQuantity: quantity,
        at: saved?.at ?? write.now,
      });
      return requireAmmoLot(sql, lot.id);
    }),

  deleteAdjustment: (key: AdjustmentKey): Promise<AmmoLotWithStock> =>
    database.write(async (sql) => {
      const now = clock.now();
      const lot = await requireAmmoLot(sql, key.lotId);
      const saved = await findAdjustment(sql, key.adjustmentId);
      await prepareAdjustment(sql, now, { lot, saved, delta: 0 });
      await markAdjustmentDeleted(sql, { id: key.adjustmentId, now });
      return requireAmmoLot(sql, key.lotId);
    }),
});

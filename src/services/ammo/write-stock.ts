import type { RecordWrite } from "../../database/record-writes";
import {
  findAdjustment,
  listRecounts,
  markAdjustmentDeleted,
  updateAdjustmentDelta,
  upsertAdjustment,
} from "../../database/tables/ammo-adjustments";
import { findAmmoLot, findFirstReceiptId, upsertAmmoLot } from "../../database/tables/ammo-lots";
import { normalizeCaliber } from "../../domain/caliber";
import { assertNotInFuture } from "../../domain/date-rules";
import { exceedsStock } from "../../domain/inventory";
import {
  type AdjustmentChange,
  getRangeBeforeRecount,
  planAdjustment,
} from "../../domain/recounts";
import type { SqlExecutor } from "../../types/adapters";
import type { CryptoAdapter } from "../../types/crypto";
import type { AmmoAdjustment, DateString, Timestamp } from "../../types/records";
import type { AmmoLotWithStock, TimeRange } from "../../types/views";
import { parseDateString, toDateString } from "../../utils/dates";
import { UserFacingError } from "../../utils/errors";
import { formatRounds } from "../../utils/format-number";
import type { AmmoLotInput, ReceiptInput } from "../../validation/ammo-forms";

export const requireAmmoLot = async (sql: SqlExecutor, id: string): Promise<AmmoLotWithStock> => {
  const lot = await findAmmoLot(sql, id);
  if (!lot) {
    throw new UserFacingError(`lotId=${id} is missing or deleted`, {
      userMessage: "This lot was deleted.",
    });
  }
  return lot;
};

const assertCorrectionAllowed = (lot: AmmoLotWithStock, delta: number): void => {
  if (exceedsStock(lot.balance, delta)) {
    const shortfall = formatRounds(-(lot.balance + delta));
    throw new UserFacingError(`lotId=${lot.id} has balance=${lot.balance}, delta=${delta}`, {
      field: "quantity",
      userMessage: `That would leave this lot ${shortfall} short of what was taken from it`,
    });
  }
};

type PendingAdjustment = AdjustmentChange & { lot: AmmoLotWithStock; saved: AmmoAdjustment | null };

/**
 * Precedes every write of a receipt or recount: checks the stock, and updates a later recount.
 * Resolves with the range for its `at`, from which the next change finds that same recount.
 */
export const prepareAdjustment = async (
  sql: SqlExecutor,
  now: Timestamp,
  { lot, saved, ...change }: PendingAdjustment,
): Promise<TimeRange> => {
  const recounts = await listRecounts(sql, lot.id);
  const { laterRecount, recountChange, balanceChange } = planAdjustment(recounts, saved, change);
  assertCorrectionAllowed(lot, balanceChange);
  if (laterRecount && recountChange !== 0) {
    await updateAdjustmentDelta(
      sql,
      { id: laterRecount.id, now },
      laterRecount.delta + recountChange,
    );
  }
  return getRangeBeforeRecount(recounts, laterRecount);
};

/** A back-dated receipt sorts before that day's sessions in the adjustment log. */
const getReceiptTime = (receivedOn: DateString, now: Timestamp): Timestamp =>
  receivedOn === toDateString(now) ? now : parseDateString(receivedOn).getTime();

/** Adds or corrects a receipt. A `quantity` of 0 removes it. */
export const writeReceipt = async (
  sql: SqlExecutor,
  write: RecordWrite,
  lot: AmmoLotWithStock,
  { quantity, receivedOn, totalCost }: ReceiptInput,
): Promise<void> => {
  const saved = await findAdjustment(sql, write.id);
  assertNotInFuture(
    { field: "receivedOn", date: receivedOn, savedDate: saved?.receivedOn },
    write.now,
  );
  const { start, end } = await prepareAdjustment(sql, write.now, {
    lot,
    saved,
    delta: quantity,
    receivedOn,
  });

  if (quantity === 0) {
    await markAdjustmentDeleted(sql, write);
    return;
  }
  const receiptTime =
    saved?.receivedOn === receivedOn ? saved.at : getReceiptTime(receivedOn, write.now);
  await upsertAdjustment(sql, write, {
    lotId: lot.id,
    reason: "received",
    delta: quantity,
    totalCost,
    receivedOn,
    at: Math.min(Math.max(receiptTime, start), end - 1),
  });
};

/** Writes the lot together with its first receipt. */
export const writeAmmoLot = async (
  sql: SqlExecutor,
  write: RecordWrite,
  { quantity, totalCost, ...fields }: AmmoLotInput,
  crypto: CryptoAdapter,
): Promise<void> => {
  const firstReceiptId = (await findFirstReceiptId(sql, write.id)) ?? crypto.createUuid();
  await upsertAmmoLot(sql, write, {
    ...fields,
    caliber: normalizeCaliber(fields.caliber),
    firstReceiptId,
  });
  const lot = await requireAmmoLot(sql, write.id);
  const receipt = { quantity, totalCost, receivedOn: fields.receivedOn };
  await writeReceipt(sql, { id: firstReceiptId, now: write.now }, lot, receipt);
};

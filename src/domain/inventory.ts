import type { SessionLine } from "../types/records";
import type { AmmoLotWithStock } from "../types/views";
import { formatRounds } from "../utils/format-number";

type LotUsage = Pick<SessionLine, "lotId" | "rounds">;

export const getQuantityOnHand = (balance: number): number => Math.max(0, balance);

/**
 * Returns the change in each lot's balance when `savedLines` are reversed and `lines` applied.
 * Lots whose balance stays the same are left out.
 */
export const getStockDeltas = (savedLines: LotUsage[], lines: LotUsage[]): Map<string, number> => {
  const deltas = new Map<string, number>();
  const addDelta = (lotId: string | null, delta: number): void => {
    if (lotId !== null) {
      deltas.set(lotId, (deltas.get(lotId) ?? 0) + delta);
    }
  };
  savedLines.forEach((line) => addDelta(line.lotId, line.rounds));
  lines.forEach((line) => addDelta(line.lotId, -line.rounds));
  return new Map([...deltas].filter(([, delta]) => delta !== 0));
};

/** A `delta` that adds rounds is always allowed, even when `balance` stays negative. */
export const exceedsStock = (balance: number, delta: number): boolean =>
  delta < 0 && balance + delta < 0;

export const formatShortage = (balance: number): string =>
  `Only ${formatRounds(getQuantityOnHand(balance))} on hand in this lot`;

export const isLowOnStock = ({ quantityOnHand, lowStockThreshold }: AmmoLotWithStock): boolean =>
  lowStockThreshold !== null && quantityOnHand < lowStockThreshold;

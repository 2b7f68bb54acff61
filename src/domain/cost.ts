import type { Money } from "../types/records";
import type { AmmoLotWithStock } from "../types/views";
import { sumBy } from "../utils/collections";

/** `amount` is null when no part has a price, and `isPartial` true when only some have. */
export type CostTotal = { amount: Money | null; isPartial: boolean };

// toFixed drops the floating-point error, which would otherwise decide how an exact half rounds.
const roundCost = (cost: number): Money => Math.round(Number(cost.toFixed(4)));

/** Each of `costs` is in hundredths, or null when it has no price. Only the total is rounded. */
export const sumCosts = (costs: (number | null)[]): CostTotal => {
  const knownCosts = costs.filter((cost) => cost !== null);
  return knownCosts.length === 0
    ? { amount: null, isPartial: false }
    : {
        amount: roundCost(sumBy(knownCosts, (cost) => cost)),
        isPartial: knownCosts.length < costs.length,
      };
};

export const getRoundsCost = (rounds: number, costPerRound: number | null): number | null =>
  costPerRound === null ? null : rounds * costPerRound;

export const getStockValue = (lots: AmmoLotWithStock[]): CostTotal =>
  sumCosts(
    lots
      .filter((lot) => lot.quantityOnHand > 0)
      .map((lot) => getRoundsCost(lot.quantityOnHand, lot.costPerRound)),
  );

import type { SessionLine } from "../../types/records";
import type { CostsPerRound } from "../../types/statistics";
import { type CostTotal, getRoundsCost, sumCosts } from "../cost";

/** A part is null when the period has no such record. */
export type SpendingParts = { ammunition: CostTotal | null; maintenance: CostTotal | null };

export type Spending = SpendingParts & { total: CostTotal };

export const sumRecordCosts = (costs: (number | null)[]): CostTotal | null =>
  costs.length === 0 ? null : sumCosts(costs);

export const getSpending = (parts: SpendingParts): Spending => {
  const costs = [parts.ammunition, parts.maintenance]
    .filter((part) => part !== null)
    .flatMap(({ amount, isPartial }) => (isPartial ? [amount, null] : [amount]));
  return { ...parts, total: sumCosts(costs) };
};

export const sumLineCosts = (
  lines: Pick<SessionLine, "lotId" | "rounds">[],
  costsPerRound: CostsPerRound,
): CostTotal =>
  sumCosts(
    lines.map(({ lotId, rounds }) => getRoundsCost(rounds, costsPerRound.get(lotId) ?? null)),
  );

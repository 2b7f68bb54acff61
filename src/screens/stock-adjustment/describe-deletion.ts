import { planAdjustment } from "../../domain/recounts";
import type { AdjustmentFormContext } from "../../services/ammo/stock-service";
import { formatDate } from "../../utils/format-date";
import { formatRounds } from "../../utils/format-number";

export const describeDeletion = ({ adjustment, recounts }: AdjustmentFormContext): string => {
  const { laterRecount, balanceChange } = planAdjustment(recounts, adjustment, { delta: 0 });
  if (laterRecount) {
    return `You recounted on ${formatDate(laterRecount.at)}, so the rounds on hand stay as they are.`;
  }
  const direction = balanceChange < 0 ? "down" : "up";
  return `The lot goes ${direction} by ${formatRounds(Math.abs(balanceChange))}. Sessions don't change.`;
};

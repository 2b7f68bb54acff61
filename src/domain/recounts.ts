import type { AmmoAdjustment, DateString } from "../types/records";
import type { AmmoLotWithStock, TimeRange } from "../types/views";
import { toDateString } from "../utils/dates";

/** What a receipt or recount becomes. Deleting one makes its `delta` 0. */
export type AdjustmentChange = { delta: number; receivedOn?: DateString };

export type AdjustmentPlan = {
  /** The first recount that already includes the adjustment's rounds. */
  laterRecount: AmmoAdjustment | undefined;
  /** The change in the `delta` of `laterRecount` that keeps its counted quantity true. */
  recountChange: number;
  balanceChange: number;
};

/** Returns the `delta` of a recount of `quantity`. `saved` is the recount that is being corrected. */
export const getRecountDelta = (
  lot: AmmoLotWithStock,
  saved: AmmoAdjustment | null,
  quantity: number,
): number => (saved?.delta ?? 0) + quantity - (saved?.countedQuantity ?? lot.balance);

/**
 * A recount states what was really there, so a change to an earlier receipt or recount must not
 * move the balance after it. `recounts` are the lot's, oldest first.
 */
export const planAdjustment = (
  recounts: AmmoAdjustment[],
  saved: AmmoAdjustment | null,
  { delta, receivedOn }: AdjustmentChange,
): AdjustmentPlan => {
  const savedDelta = saved?.delta ?? 0;
  const recountAfterSaved = saved && recounts.find(({ at }) => at > saved.at);
  if (recountAfterSaved) {
    return { laterRecount: recountAfterSaved, recountChange: savedDelta - delta, balanceChange: 0 };
  }

  // A receipt has no time, so one dated on the day of a recount counts as received after it.
  const laterRecount = recounts.find(({ at }) => receivedOn && toDateString(at) > receivedOn);
  return laterRecount
    ? { laterRecount, recountChange: -delta, balanceChange: -savedDelta }
    : { laterRecount, recountChange: 0, balanceChange: delta - savedDelta };
};

/** Returns the times at which an adjustment has `laterRecount` as the first recount after it. */
export const getRangeBeforeRecount = (
  recounts: AmmoAdjustment[],
  laterRecount: AmmoAdjustment | undefined,
): TimeRange => {
  const end = laterRecount?.at ?? Infinity;
  const earlierRecounts = recounts.filter(({ at }) => at < end);
  return { start: earlierRecounts.at(-1)?.at ?? -Infinity, end };
};

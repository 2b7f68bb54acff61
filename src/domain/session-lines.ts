import type { Firearm, SessionLine, Timestamp } from "../types/records";
import type { AmmoLotWithStock } from "../types/views";
import { getOnlyItem } from "../utils/collections";
import { parseWholeNumber } from "../utils/parse-number";
import { type SessionLineValues, UNSELECTED } from "../validation/session-form";

import { acceptsCaliber, isOwned } from "./firearm";
import { exceedsStock, getQuantityOnHand, getStockDeltas } from "./inventory";
import { sumRounds } from "./session";

/** What the lines of a session form can refer to. */
export type LineOptions = {
  firearms: Firearm[];
  lots: AmmoLotWithStock[];
  /** By firearm id. */
  lastUsedLotIds: Map<string, string | null>;
  /** The time of each lot's latest recount, by lot id. */
  recountTimes: Map<string, Timestamp>;
};

export type LineDraft = Omit<SessionLineValues, "id">;

export type StockPreview = {
  /** On hand without this session. */
  before: number;
  after: number;
  /** The change that saving makes to the lot's current balance. */
  delta: number;
  isShort: boolean;
};

export const listCompatibleLots = (options: LineOptions, firearmId: string): AmmoLotWithStock[] => {
  const firearm = options.firearms.find(({ id }) => id === firearmId);
  return firearm ? options.lots.filter((lot) => acceptsCaliber(firearm, lot.caliber)) : [];
};

export const isCompatibleLot = (options: LineOptions, firearmId: string, lotId: string): boolean =>
  listCompatibleLots(options, firearmId).some((lot) => lot.id === lotId);

/** Returns the time of the lot's latest recount, or null unless that is after `startedAt`. */
export const findRecountAfter = (
  { recountTimes }: Pick<LineOptions, "recountTimes">,
  lotId: string,
  startedAt: Timestamp,
): Timestamp | null => {
  const recountedAt = recountTimes.get(lotId);
  return recountedAt !== undefined && recountedAt > startedAt ? recountedAt : null;
};

/** Picks the last used lot while it has stock, or the only candidate. Otherwise the owner chooses. */
export const getDefaultLotId = (options: LineOptions, firearmId: string): string | null => {
  const lots = listCompatibleLots(options, firearmId).filter((lot) => lot.quantityOnHand > 0);
  const lastUsedLot = lots.find((lot) => lot.id === options.lastUsedLotIds.get(firearmId));
  if (lastUsedLot) {
    return lastUsedLot.id;
  }
  return lots.length > 1 ? UNSELECTED : (lots[0]?.id ?? null);
};

export const createLineDraft = (options: LineOptions, requestedFirearmId?: string): LineDraft => {
  const firearmId = requestedFirearmId ?? getOnlyItem(options.firearms.filter(isOwned))?.id;
  return firearmId
    ? { firearmId, lotId: getDefaultLotId(options, firearmId), rounds: "" }
    : { firearmId: UNSELECTED, lotId: UNSELECTED, rounds: "" };
};

/** False when the line's firearm is deleted or no longer owned. */
export const isRepeatable = (options: LineOptions, line: SessionLine): boolean =>
  options.firearms.some((firearm) => firearm.id === line.firearmId && isOwned(firearm));

/** Never substitutes a lot: one that no longer fits is left for the owner to choose. */
export const repeatLines = (options: LineOptions, lines: SessionLine[]): LineDraft[] =>
  lines
    .filter((line) => isRepeatable(options, line))
    .map(({ firearmId, lotId, rounds }) => ({
      firearmId,
      lotId: lotId === null || isCompatibleLot(options, firearmId, lotId) ? lotId : UNSELECTED,
      rounds: String(rounds),
    }));

/** Rounds that are not a whole number yet count as 0. */
export const parseDraftRounds = (line: LineDraft): number => parseWholeNumber(line.rounds) ?? 0;

export const getStockPreview = (
  lot: AmmoLotWithStock,
  savedLines: SessionLine[],
  drafts: LineDraft[],
): StockPreview => {
  const lines = drafts.map((draft) => ({ lotId: draft.lotId, rounds: parseDraftRounds(draft) }));
  const delta = getStockDeltas(savedLines, lines).get(lot.id) ?? 0;
  const savedRounds = sumRounds(savedLines.filter((line) => line.lotId === lot.id));
  return {
    before: getQuantityOnHand(lot.balance + savedRounds),
    after: getQuantityOnHand(lot.balance + delta),
    delta,
    isShort: exceedsStock(lot.balance, delta),
  };
};

import type { AmmoLot } from "../types/records";
import type { AmmoLotWithStock } from "../types/views";
import { groupBy, sumBy } from "../utils/collections";
import { compareNames } from "../utils/compare-names";

import { getCaliberKey, normalizeCaliber } from "./caliber";

export type LotNameFields = Pick<AmmoLot, "brand" | "load" | "grain">;

export type CaliberGroup = { caliber: string; quantityOnHand: number; lots: AmmoLotWithStock[] };

export const getProductName = ({ brand, load }: LotNameFields): string =>
  load === null ? brand : `${brand} ${load}`;

export const formatGrain = (grain: number | null): string | null =>
  grain === null ? null : `${grain}\u00a0gr`;

export const getLotName = (lot: LotNameFields): string =>
  lot.grain === null ? getProductName(lot) : `${getProductName(lot)} ${formatGrain(lot.grain)}`;

export const groupLotsByCaliber = (lots: AmmoLotWithStock[]): CaliberGroup[] =>
  [...groupBy(lots, (lot) => getCaliberKey(lot.caliber)).values()]
    .map((caliberLots) => ({
      caliber: normalizeCaliber(caliberLots[0].caliber),
      quantityOnHand: sumBy(caliberLots, (lot) => lot.quantityOnHand),
      lots: caliberLots,
    }))
    .sort((first, second) => compareNames(first.caliber, second.caliber));

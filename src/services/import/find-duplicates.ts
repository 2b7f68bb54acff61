import { getCaliberKey } from "../../domain/caliber";
import type { AmmoLot, Firearm } from "../../types/records";
import { compactText } from "../../utils/search-text";

import type { FirearmDraft } from "./parse-firearm-row";
import type { LotDraft } from "./parse-lot-row";

/** `sourceId` is the record's id in the app that wrote the file, or empty. */
export type RecordDraft = (FirearmDraft | LotDraft) & { rowNumber: number; sourceId: string };

export type Duplicate = { source: "log" } | { source: "file"; rowNumber: number };

export type SavedRecords = { firearms: Firearm[]; lots: AmmoLot[] };

const getModelKey = ({ make, model, caliber }: FirearmDraft["input"]): string =>
  `${compactText(make + model)}|${getCaliberKey(caliber)}`;

const getProductKey = (lot: AmmoLot | LotDraft["input"]): string =>
  `${compactText(lot.brand + (lot.load ?? ""))}|${lot.grain}|${getCaliberKey(lot.caliber)}`;

const getSerialKey = (serial: string): string => `serial:${compactText(serial)}`;

const listSavedKeys = ({ firearms, lots }: SavedRecords): string[] => [
  ...firearms.flatMap((firearm) => {
    const modelKey = getModelKey(firearm);
    const serialKey = firearm.serial ? getSerialKey(firearm.serial) : `noSerial:${modelKey}`;
    return [`id:${firearm.id}`, `model:${modelKey}`, serialKey];
  }),
  ...lots.flatMap((lot) => {
    const productKey = getProductKey(lot);
    return [`id:${lot.id}`, `anyDate:${productKey}`, `${lot.receivedOn}:${productKey}`];
  }),
];

/** A serial or date tells two records apart only when both have one. */
const listLookupKeys = (draft: RecordDraft): string[] => {
  if (draft.kind === "lots") {
    return [`${draft.hasDate ? draft.input.receivedOn : "anyDate"}:${getProductKey(draft.input)}`];
  }
  const { serial } = draft.input;
  const modelKey = getModelKey(draft.input);
  return serial ? [getSerialKey(serial), `noSerial:${modelKey}`] : [`model:${modelKey}`];
};

/** Rows with different ids are different records, however alike they are. */
const getRowKey = (draft: RecordDraft): string =>
  draft.kind === "firearms" && draft.input.serial
    ? `${draft.sourceId}|${getSerialKey(draft.input.serial)}`
    : `${draft.sourceId}|${JSON.stringify(draft.input)}`;

/** Returns a function to call once for each draft, in row order. */
export const createDuplicateFinder = (savedRecords: SavedRecords) => {
  const savedKeys = new Set(listSavedKeys(savedRecords));
  const rowNumbersByKey = new Map<string, number>();

  return (draft: RecordDraft): Duplicate | null => {
    if ([`id:${draft.sourceId}`, ...listLookupKeys(draft)].some((key) => savedKeys.has(key))) {
      return { source: "log" };
    }
    const rowKey = getRowKey(draft);
    const rowNumber = rowNumbersByKey.get(rowKey);
    if (rowNumber !== undefined) {
      return { source: "file", rowNumber };
    }
    rowNumbersByKey.set(rowKey, draft.rowNumber);
    return null;
  };
};

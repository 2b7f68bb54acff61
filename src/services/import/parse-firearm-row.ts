import { normalizeCaliber } from "../../domain/caliber";
import { findModel } from "../../domain/model-catalog";
import { type DateString, DISPOSITIONS, type FirearmType } from "../../types/records";
import { compactText, splitWords } from "../../utils/search-text";
import {
  dispositionFormSchema,
  type DispositionInput,
  firearmFormSchema,
  type FirearmInput,
} from "../../validation/firearm-form";
import { LIMITS } from "../../validation/limits";

import { isExponentNotation, normalizeAmount, normalizeCount } from "./number-cells";
import type { RowReader } from "./row-reader";

export type FirearmDraft = {
  kind: "firearms";
  input: Omit<FirearmInput, "photos">;
  disposition: DispositionInput | null;
};

const firearmRowSchema = firearmFormSchema.omit({ photos: true });

// The first match wins: a "pistol caliber carbine" is a rifle.
const TYPE_PATTERNS: [FirearmType, RegExp][] = [
  ["revolver", /revolver/i],
  ["shotgun", /shotgun/i],
  ["rifle", /rifle|carbine/i],
  ["pistol", /pistol/i],
  ["other", /other|receiver|suppressor|silencer/i],
];

const OWNED_STATUSES = ["", "owned", "own", "active", "current", "incollection", "forsale"];

/** Drops trailing words until a model matches, so "870 Police Magnum" finds the 870. */
const findCatalogType = (make: string, model: string): FirearmType | undefined => {
  const words = splitWords(model.slice(0, LIMITS.nameLength));
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const catalogModel = findModel(
      make.slice(0, LIMITS.nameLength),
      words.slice(0, wordCount).join(" "),
    );
    if (catalogModel) {
      return catalogModel.type;
    }
  }
  return undefined;
};

const readType = (row: RowReader): FirearmType => {
  const text = row.getValue("type");
  return (
    TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ??
    findCatalogType(row.getText("make"), row.getText("model")) ??
    (/handgun/i.test(text) ? "pistol" : "other")
  );
};

const readSerial = (row: RowReader): string => {
  const serial = row.getValue("serial") === "" ? "" : row.getText("serial");
  if (isExponentNotation(serial)) {
    row.reportProblem(
      "The spreadsheet rounded this serial. Format its column as text and retype it",
    );
  }
  return serial;
};

const readDisposition = (row: RowReader, today: DateString): DispositionInput | null => {
  const dispositionOn = row.readDate("dispositionOn");
  // A "Date sold" column often stands without a status column.
  const status = compactText(row.getValue("disposition")) || (dispositionOn ? "sold" : "");
  if (OWNED_STATUSES.includes(status)) {
    return null;
  }
  const disposition = DISPOSITIONS.find((name) => name === status);
  if (!disposition) {
    return row.reportCell("disposition", "must be Owned, Sold, Lost or Stolen");
  }
  return row.validateValues(dispositionFormSchema, {
    disposition,
    dispositionOn: dispositionOn ?? today,
    dispositionNote: row.getText("dispositionNote"),
  });
};

export const parseFirearmRow = (row: RowReader, today: DateString): FirearmDraft | null => {
  const input = row.validateValues(firearmRowSchema, {
    make: row.getText("make"),
    model: row.getText("model"),
    caliber: normalizeCaliber(row.getText("caliber")),
    type: readType(row),
    nickname: row.getText("nickname"),
    serial: readSerial(row),
    acquiredOn: row.readDate("acquiredOn"),
    startingRounds: normalizeCount(row.getValue("startingRounds")),
    additionalCalibers: row
      .getValue("additionalCalibers")
      .split(";")
      .map((caliber) => caliber.trim())
      .filter(Boolean),
    notes: row.getText("notes"),
    purchasePrice: normalizeAmount(row.getValue("purchasePrice")),
    currentValue: normalizeAmount(row.getValue("currentValue")),
  });
  const disposition = readDisposition(row, today);
  return input && { kind: "firearms", input, disposition };
};

import { normalizeCaliber } from "../../domain/caliber";
import type { DateString } from "../../types/records";
import { formatCount, formatRounds } from "../../utils/format-number";
import { formatPlainAmount, parseMoney } from "../../utils/money";
import { parseWholeNumber } from "../../utils/parse-number";
import { ammoLotFormSchema, type AmmoLotInput } from "../../validation/ammo-forms";

import type { ImportField } from "./import-fields";
import { normalizeAmount, normalizeCount, parseDecimal, removeMoneyUnits } from "./number-cells";
import type { RowReader } from "./row-reader";

/** Without `hasDate`, `input.receivedOn` is the day of the import. */
export type LotDraft = { kind: "lots"; input: AmmoLotInput; hasDate: boolean };

type Stock = { onHand: number; bought: number; roundsPerBox: number | null };

const GRAIN_UNIT = /(?:grains?|grs?|gn)\.?$/i;
const OTHER_WEIGHT = /oz|ounce|gram|(?:^|[\d ])g\.?$|\d[/⁄]\d|^# ?\d|buck|shot|slug/i;
// No bullet is lighter, so a smaller number is a shot charge in ounces.
const MIN_GRAIN = 5;

const parseCount = (text: string): number | null => parseWholeNumber(normalizeCount(text));

const parseBoxCount = (text: string): number | null =>
  parseCount(text) ?? parseDecimal(normalizeCount(text));

const parseAmount = (text: string): number | null => parseMoney(normalizeAmount(text));

/** Returns hundredths, unrounded: a round can cost 6.25 cents. */
const parseRoundCost = (text: string): number | null => {
  const amount = parseDecimal(removeMoneyUnits(text.replace("¢", "")));
  return amount === null || text.includes("¢") ? amount : amount * 100;
};

const createNumberReader =
  (parseText: (text: string) => number | null, cause: string) =>
  (row: RowReader, field: ImportField): number | null => {
    const text = row.getValue(field);
    return text === "" ? null : (parseText(text) ?? row.reportCell(field, cause));
  };

const readCount = createNumberReader(parseCount, "must be a whole number, 0 or more");
const readBoxCount = createNumberReader(parseBoxCount, "must be a number, 0 or more");
const readAmount = createNumberReader(parseAmount, "must be an amount, such as 19.99");
const readRoundCost = createNumberReader(parseRoundCost, "must be an amount, such as 0.28");
const readWeight = createNumberReader(
  (text) => parseDecimal(text.replace(GRAIN_UNIT, "").trim()),
  "must be a number, such as 115",
);

const readGrain = (row: RowReader): string => {
  if (OTHER_WEIGHT.test(row.getValue("weightUnit")) || OTHER_WEIGHT.test(row.getValue("grain"))) {
    return "";
  }
  const weight = readWeight(row, "grain");
  return weight === null || weight < MIN_GRAIN ? "" : String(Math.round(weight));
};

/** Returns null when the row has no boxes, or no size for them. */
const readBoxedRounds = (row: RowReader, roundsPerBox: number | null): number | null => {
  const boxCount = readBoxCount(row, "boxCount");
  if (boxCount === null || boxCount === 0) {
    return boxCount;
  }
  return roundsPerBox === null ? null : Math.round(boxCount * roundsPerBox);
};

/** The stated total, or else boxes times rounds per box plus loose rounds. */
const readTotalRounds = (row: RowReader, roundsPerBox: number | null): number | null => {
  const statedTotal = readCount(row, "quantity");
  const looseRounds = readCount(row, "looseRounds");
  const boxedRounds = readBoxedRounds(row, roundsPerBox);
  if (boxedRounds === null) {
    return statedTotal ?? (row.getValue("boxCount") === "" ? looseRounds : null);
  }
  const total = boxedRounds + (looseRounds ?? 0);
  if (statedTotal !== null && statedTotal !== total) {
    return row.reportProblem(
      `The boxes give ${formatRounds(total)}, but the total says ${formatCount(statedTotal)}`,
    );
  }
  return total;
};

const readStock = (row: RowReader): Stock | null => {
  const problemCount = row.messages.length;
  const roundsPerBox = readCount(row, "roundsPerBox");
  const total = readTotalRounds(row, roundsPerBox);
  const onHand = readCount(row, "quantityOnHand");
  const used = readCount(row, "roundsUsed") ?? 0;

  if (row.messages.length > problemCount) {
    return null;
  }
  if (onHand !== null) {
    return { onHand, bought: total ?? onHand + used, roundsPerBox };
  }
  // What was bought does not say what remains.
  if (row.hasColumn("quantityOnHand") && row.getValue("quantity") !== "") {
    return row.reportProblem("Rounds on hand is empty. Enter 0 if none are left");
  }
  if (total === null) {
    const hasBoxes = row.getValue("boxCount") !== "";
    return row.reportProblem(hasBoxes ? "Rounds per box is required" : "Quantity is required");
  }
  if (used > total) {
    return row.reportCell("roundsUsed", `is more than the total of ${formatCount(total)}`);
  }
  return { onHand: total - used, bought: total, roundsPerBox };
};

const readCostPerRound = (row: RowReader, { bought, roundsPerBox }: Stock): number | null => {
  const totalCost = readAmount(row, "totalCost");
  const costPerBox = readAmount(row, "costPerBox");
  const costPerRound = readRoundCost(row, "costPerRound");
  if (costPerRound !== null) {
    return costPerRound;
  }
  if (costPerBox !== null && roundsPerBox) {
    return costPerBox / roundsPerBox;
  }
  if (totalCost !== null && bought > 0) {
    return totalCost / bought;
  }
  return costPerBox === null ? null : row.reportCell("costPerBox", "needs the rounds per box");
};

/** The lot starts with the rounds that remain, so its price is their share of the purchase. */
const readRemainingCost = (row: RowReader, stock: Stock): string => {
  const costPerRound = stock.onHand === 0 ? null : readCostPerRound(row, stock);
  return costPerRound === null ? "" : formatPlainAmount(Math.round(costPerRound * stock.onHand));
};

const readLoad = (row: RowReader): string => {
  const product = row.getText("load");
  const bulletType = row.getValue("bulletType");
  const namesBulletType = ` ${product} `.toLowerCase().includes(` ${bulletType.toLowerCase()} `);
  return namesBulletType ? product : `${product} ${bulletType}`;
};

export const parseLotRow = (row: RowReader, today: DateString): LotDraft | null => {
  // After a problem with the stock, the other cells are still checked.
  const stock = readStock(row) ?? { onHand: 0, bought: 0, roundsPerBox: null };
  const receivedOn = row.readDate("receivedOn");
  const input = row.validateValues(ammoLotFormSchema, {
    caliber: normalizeCaliber(row.getText("caliber")),
    brand: row.getText("brand"),
    quantity: String(stock.onHand),
    receivedOn: receivedOn ?? today,
    load: readLoad(row),
    grain: readGrain(row),
    totalCost: readRemainingCost(row, stock),
    // Other apps write 0 for "never warn".
    lowStockThreshold: String(readCount(row, "lowStockThreshold") || ""),
    notes: row.getText("notes"),
  });
  return input && { kind: "lots", input, hasDate: receivedOn !== null };
};

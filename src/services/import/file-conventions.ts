import { CURRENCY_NAMES } from "../../domain/currencies";
import type { DateString, Timestamp } from "../../types/records";
import { removeDuplicates } from "../../utils/collections";

import { type DateOrder, inferDateOrder, isAmbiguousDate, parseDateCell } from "./date-cells";
import type { ColumnFields, ImportField } from "./import-fields";
import { findCurrencyMark, listCurrencies } from "./number-cells";
import type { Table, TableRow } from "./parse-table";

/** A date of the file that the owner must interpret. */
export type DateQuestion = { text: string; readings: Record<DateOrder, DateString> };

type DateConvention = { provenOrder: DateOrder | null; question: DateQuestion | null };

const DATE_FIELDS: ImportField[] = ["acquiredOn", "dispositionOn", "receivedOn"];
const MONEY_FIELDS: ImportField[] = [
  "purchasePrice",
  "currentValue",
  "costPerRound",
  "costPerBox",
  "totalCost",
];

const listColumnIndexes = (columnFields: ColumnFields, fields: ImportField[]): number[] =>
  fields.map((field) => columnFields.indexOf(field)).filter((index) => index >= 0);

export const findDateConvention = (
  table: Table,
  fields: ColumnFields,
  now: Timestamp,
): DateConvention => {
  const currentYear = new Date(now).getFullYear();
  const texts = listColumnIndexes(fields, DATE_FIELDS).flatMap((index) =>
    table.rows.map(({ cells }) => cells[index] ?? ""),
  );
  const dates = removeDuplicates(texts).map((text) => ({
    text,
    readings: parseDateCell(text.normalize("NFKC"), currentYear),
  }));
  const provenOrder = inferDateOrder(dates.map(({ readings }) => readings));
  const question = dates.find((date): date is DateQuestion => isAmbiguousDate(date.readings));
  return { provenOrder, question: provenOrder ? null : (question ?? null) };
};

/** Returns the codes and symbols that the row's amounts are stated in. */
export const listCurrencyMarks = (
  { headers }: Table,
  fields: ColumnFields,
  { cells }: TableRow,
): string[] => {
  const currencyCell = cells[fields.indexOf("currency")] ?? "";
  const rowCode = /^[A-Z]{3}$/.test(currencyCell) ? currencyCell : undefined;
  return listColumnIndexes(fields, MONEY_FIELDS)
    .filter((index) => /\d/.test(cells[index] ?? ""))
    .flatMap(
      (index) =>
        rowCode ?? findCurrencyMark(`${cells[index]} ${currencyCell} ${headers[index]}`) ?? [],
    );
};

/** Returns the currency of the first amount that names one. `preferredCurrency` settles a "$". */
export const findFileCurrency = (
  table: Table,
  fields: ColumnFields,
  preferredCurrency: string,
): string => {
  for (const row of table.rows) {
    const currencies = listCurrencyMarks(table, fields, row).flatMap(listCurrencies);
    const currency = currencies.find((code) => code in CURRENCY_NAMES);
    if (currency) {
      return currencies.includes(preferredCurrency) ? preferredCurrency : currency;
    }
  }
  return preferredCurrency;
};

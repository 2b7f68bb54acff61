import { formatGrain, getProductName } from "../../domain/ammo-lot";
import {
  DISPOSITION_LABELS,
  FIREARM_TYPE_LABELS,
  getModelName,
  maskSerial,
} from "../../domain/firearm";
import type { ImportRecord } from "../../services/import/build-preview";
import type { ColumnFields, ImportField, ImportKind } from "../../services/import/import-fields";
import { matchHeaders } from "../../services/import/match-headers";
import type { Table } from "../../services/import/parse-table";
import { formatDate } from "../../utils/format-date";
import { formatQuantity, formatRounds } from "../../utils/format-number";
import { joinDetails, truncateText } from "../../utils/format-text";
import { formatMoney } from "../../utils/money";

const RECORD_NOUNS: Record<ImportKind, string> = { firearms: "firearm", lots: "lot" };
const MAX_EXCERPT_LENGTH = 40;

export const formatRecordCount = (kind: ImportKind, count: number): string =>
  formatQuantity(count, RECORD_NOUNS[kind]);

const toExcerpt = (text: string): string =>
  truncateText(text, MAX_EXCERPT_LENGTH).replace(/\s+/g, " ");

export type ColumnDescription = {
  columnIndex: number;
  name: string;
  field: ImportField | null;
  /** The column's first value. A serial is masked, also while its column is unused. */
  sample: string | undefined;
};

/** Leaves out the columns that have neither a header nor a value. */
export const describeColumns = (
  { headers, rows }: Table,
  fields: ColumnFields,
): ColumnDescription[] => {
  const serialIndexes = [
    fields.indexOf("serial"),
    matchHeaders("firearms", headers).indexOf("serial"),
  ];
  return headers.flatMap((header, columnIndex) => {
    const value = rows.find(({ cells }) => cells[columnIndex])?.cells[columnIndex];
    if (!header && !value) {
      return [];
    }
    return {
      columnIndex,
      name: toExcerpt(header) || `Column ${columnIndex + 1}`,
      field: fields[columnIndex] ?? null,
      sample: value && (serialIndexes.includes(columnIndex) ? maskSerial(value) : toExcerpt(value)),
    };
  });
};

type RecordDescription = { name: string; rounds: string | null; detail: string };

export const describeRecord = (record: ImportRecord, currency: string): RecordDescription => {
  if (record.kind === "lots") {
    const { grain, receivedOn, totalCost, quantity } = record.input;
    return {
      name: getProductName(record.input),
      rounds: formatRounds(quantity),
      detail: joinDetails(
        formatGrain(grain),
        formatDate(receivedOn),
        totalCost !== null && `${formatMoney(totalCost / quantity, currency, 3)}\u00a0each`,
      ),
    };
  }
  const { nickname, type, serial, acquiredOn, purchasePrice, startingRounds } = record.input;
  return {
    name: getModelName(record.input),
    rounds: startingRounds > 0 ? formatRounds(startingRounds) : null,
    detail: joinDetails(
      nickname,
      FIREARM_TYPE_LABELS[type],
      serial && maskSerial(serial),
      acquiredOn && formatDate(acquiredOn),
      purchasePrice !== null && formatMoney(purchasePrice, currency),
      record.disposition && DISPOSITION_LABELS[record.disposition.disposition],
    ),
  };
};

export const describeDuplicate = ({ duplicate, rowNumber }: ImportRecord): string | null =>
  duplicate &&
  (duplicate.source === "log"
    ? `Row ${rowNumber} matches one in your log`
    : `Row ${rowNumber} repeats row ${duplicate.rowNumber}`);

import type { Timestamp } from "../../types/records";
import { toDateString } from "../../utils/dates";
import { truncateText } from "../../utils/format-text";
import { compactText } from "../../utils/search-text";
import { LIMITS } from "../../validation/limits";

import {
  type DateQuestion,
  findDateConvention,
  findFileCurrency,
  listCurrencyMarks,
} from "./file-conventions";
import {
  createDuplicateFinder,
  type Duplicate,
  type RecordDraft,
  type SavedRecords,
} from "./find-duplicates";
import { type ImportField, listMissingFields } from "./import-fields";
import type { ImportSettings } from "./import-settings";
import { listCurrencies } from "./number-cells";
import { parseFirearmRow } from "./parse-firearm-row";
import { parseLotRow } from "./parse-lot-row";
import type { Table, TableRow } from "./parse-table";
import { createRowReader, type RowReader } from "./row-reader";

export type ImportRecord = RecordDraft & { duplicate: Duplicate | null };

/** `name` helps the owner to recognize the row, and can be empty. */
export type RowProblem = { rowNumber: number; name: string; messages: string[] };

export type ImportPreview = {
  settings: ImportSettings;
  /** No row is read while a required field has no column. */
  missingFields: ImportField[];
  dateQuestion: DateQuestion | null;
  currency: string;
  /** True when the log is empty and takes `currency` from the file. */
  changesCurrency: boolean;
  records: ImportRecord[];
  problems: RowProblem[];
};

type LogSnapshot = SavedRecords & { currency: string; now: Timestamp };

const ROW_PARSERS = { firearms: parseFirearmRow, lots: parseLotRow };
const NAME_FIELDS: ImportField[] = ["make", "model", "brand", "load"];
const TOTAL_LABEL = /^(?:grand |sub-?)?totals?:?$/i;
const ROWS_PER_BATCH = 250;
const EXTRA_CELLS_MESSAGE =
  "This row has more cells than there are columns. Put quotes around values that contain a comma or semicolon";

const yieldToEventLoop = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

const listNames = (reader: RowReader): string[] => NAME_FIELDS.map(reader.getText).filter(Boolean);

const isRepeatedHeader = ({ headers }: Table, { cells }: TableRow): boolean =>
  cells.every((cell, index) => cell === headers[index]);

const isPunctuationRow = ({ cells }: TableRow): boolean =>
  cells.every((cell) => compactText(cell) === "");

const isTotalRow = ({ cells }: TableRow, reader: RowReader): boolean =>
  cells.some((cell) => TOTAL_LABEL.test(cell)) &&
  listNames(reader).every((name) => TOTAL_LABEL.test(name));

export const buildPreview = async (
  table: Table,
  settings: ImportSettings,
  log: LogSnapshot,
): Promise<ImportPreview> => {
  const { kind, fields } = settings;
  const { provenOrder, question } = findDateConvention(table, fields, log.now);
  const isLogEmpty = log.firearms.length === 0 && log.lots.length === 0;
  const currency = isLogEmpty ? findFileCurrency(table, fields, log.currency) : log.currency;
  const preview: ImportPreview = {
    settings,
    missingFields: listMissingFields(kind, fields),
    dateQuestion: question,
    currency,
    changesCurrency: currency !== log.currency,
    records: [],
    problems: [],
  };
  if (preview.missingFields.length > 0) {
    return preview;
  }

  const readerSettings = { ...settings, dateOrder: provenOrder ?? settings.dateOrder };
  const today = toDateString(log.now);
  const findDuplicate = createDuplicateFinder(log);

  const addRow = (row: TableRow, reader: RowReader): void => {
    const { rowNumber } = row;
    const parsedRow = ROW_PARSERS[kind](reader, today);
    const foreignMark = listCurrencyMarks(table, fields, row).find(
      (mark) => !listCurrencies(mark).includes(currency),
    );
    if (foreignMark) {
      reader.reportProblem(
        `The price is in ${foreignMark}, but your log uses ${currency}. Convert it, or leave its column unused`,
      );
    }
    // Shifted cells make every other message misleading.
    const messages = row.hasExtraCells ? [EXTRA_CELLS_MESSAGE] : reader.messages;
    if (parsedRow && messages.length === 0) {
      const draft = { ...parsedRow, rowNumber, sourceId: reader.getText("sourceId") };
      preview.records.push({ ...draft, duplicate: findDuplicate(draft) });
    } else {
      const name = truncateText(listNames(reader).join(" "), LIMITS.textLength);
      preview.problems.push({ rowNumber, name, messages });
    }
  };

  for (const [index, row] of table.rows.entries()) {
    const reader = createRowReader(row, readerSettings, log.now);
    if (!isRepeatedHeader(table, row) && !isPunctuationRow(row) && !isTotalRow(row, reader)) {
      addRow(row, reader);
    }
    if ((index + 1) % ROWS_PER_BATCH === 0) {
      await yieldToEventLoop();
    }
  }
  return preview;
};

import { parse } from "papaparse";

import { assertWithinLimit, createFileError, SAVE_AS_CSV_ADVICE } from "./file-checks";
import { countKnownHeaders, getHeaderKey } from "./match-headers";

/** `rowNumber` counts from 1 and includes empty rows, as a spreadsheet does. */
type NumberedRow = { rowNumber: number; cells: string[] };

export type TableRow = NumberedRow & { hasExtraCells: boolean };

export type Table = { headers: string[]; rows: TableRow[] };

const DELIMITERS = [",", ";", "\t"];
const HEADER_SEARCH_LENGTH = 4_000;
const HEADER_SEARCH_ROW_COUNT = 20;
const MIN_KNOWN_HEADER_COUNT = 2;
// Includes empty rows, which a spreadsheet saves for every row that was ever formatted.
const MAX_PARSED_ROW_COUNT = 70_000;
// The export's other two files, whose rounds and costs would otherwise be read as stock.
const HISTORY_HEADER_KEYS = ["sessionid", "eventid", "maintenanceid"];
const FORMULA_ESCAPE = /^'(?=\s*[=+\-@])/;

const decodeText = (bytes: Uint8Array): string => {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    throw createFileError(
      `bytes are not valid UTF-8: ${String(error)}`,
      `This file isn't UTF-8 text. ${SAVE_AS_CSV_ADVICE}`,
    );
  }
};

/** Returns the first item with the highest score, or undefined when none reaches `minScore`. */
const findHighestScoring = <Item>(
  items: Item[],
  getScore: (item: Item) => number,
  minScore: number,
): Item | undefined => {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(minScore, ...scores))];
};

// Papa Parse prefers rows of equal length, so under a title it splits at decimal commas.
const findHeaderDelimiter = (text: string): string | undefined => {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split("\n", HEADER_SEARCH_ROW_COUNT);
  const countHeaders = (delimiter: string) =>
    countKnownHeaders(lines.flatMap((line) => line.split(delimiter)));
  return findHighestScoring(DELIMITERS, countHeaders, MIN_KNOWN_HEADER_COUNT);
};

const isFilled = (cell: string): boolean => cell.trim() !== "";

const splitRows = (text: string): NumberedRow[] => {
  const { data, errors, meta } = parse<string[]>(text, {
    delimiter: findHeaderDelimiter(text),
    newline: "\n",
    preview: MAX_PARSED_ROW_COUNT,
  });
  if (meta.truncated) {
    assertWithinLimit("rows", data.length);
  }
  // A stray quote merges the rows after it into one cell, so no later row can be trusted.
  const quoteError = errors.find(({ type }) => type === "Quotes");
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw createFileError(
      `rowNumber=${rowNumber} has parse error code=${quoteError.code}`,
      `Row ${rowNumber} has a quotation mark that is out of place. ${SAVE_AS_CSV_ADVICE}`,
    );
  }
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(isFilled));
};

/** Without known names the fullest row is the header, and the owner maps its columns. */
const findHeaderRow = (rows: NumberedRow[]): NumberedRow | undefined => {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  candidates.forEach(({ cells }) => assertWithinLimit("columns", cells.length));
  return (
    findHighestScoring(
      candidates,
      ({ cells }) => countKnownHeaders(cells),
      MIN_KNOWN_HEADER_COUNT,
    ) ?? findHighestScoring(candidates, ({ cells }) => cells.filter(isFilled).length, 1)
  );
};

const normalizeText = (text: string): string =>
  text
    .normalize("NFC")
    .replace(/\0/g, "")
    .replace(/\r\n?/g, "\n")
    .replace(/\u00a0/g, " ");

const cleanCell = (cell: string): string => cell.replace(FORMULA_ESCAPE, "").trim();

/** Throws a UserFacingError when `bytes` hold no table that can be imported. */
export const parseTable = (bytes: Uint8Array): Table => {
  const allRows = splitRows(normalizeText(decodeText(bytes)));
  const headerRow = findHeaderRow(allRows);
  const rows = headerRow ? allRows.slice(allRows.indexOf(headerRow) + 1) : [];
  if (!headerRow || rows.length === 0) {
    throw createFileError(
      `rowCount=${allRows.length} leaves no data row`,
      "This file has no rows to import. It needs a row of column names, with your records below it.",
    );
  }
  assertWithinLimit("rows", rows.length);

  const headers = headerRow.cells.map(cleanCell);
  const historyHeader = headers.find((header) =>
    HISTORY_HEADER_KEYS.includes(getHeaderKey(header)),
  );
  if (historyHeader) {
    throw createFileError(
      `header=${historyHeader} belongs to a history export`,
      "Sessions and maintenance can't be imported. Choose firearms.csv or ammunition.csv.",
    );
  }

  // A delimiter at the end of every row is harmless. In only some rows, it has shifted cells.
  const expectedLength = Math.max(
    headers.length,
    Math.min(...rows.map(({ cells }) => cells.length)),
  );
  return {
    headers,
    rows: rows.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: cells.slice(0, headers.length).map(cleanCell),
      hasExtraCells: cells.length > expectedLength || cells.slice(headers.length).some(isFilled),
    })),
  };
};

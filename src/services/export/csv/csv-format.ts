/** A string cell is written as it is, so the owner's text must pass through `escapeText`. */
export type CsvRow = (string | number | null)[];

// Without it, Excel reads UTF-8 in the system's legacy encoding.
const BYTE_ORDER_MARK = "\ufeff";
const LINE_BREAK = "\r\n";

const FORMULA_PREFIX = /^\s*[=+\-@]/;
const NEEDS_QUOTES = new RegExp(`${FORMULA_PREFIX.source}|[",;\t\r\n]`);

export const escapeText = (text: string | null): string | null => {
  if (!text || !NEEDS_QUOTES.test(text)) {
    return text;
  }
  const prefix = FORMULA_PREFIX.test(text) ? "'" : "";
  return `"${prefix}${text.replaceAll('"', '""')}"`;
};

// Papa.unparse also scans every id, date and number, and takes four times as long on a large log.
export const formatCsv = (headers: string[], rows: CsvRow[]): string =>
  BYTE_ORDER_MARK + [headers, ...rows].map((row) => row.join(",")).join(LINE_BREAK) + LINE_BREAK;

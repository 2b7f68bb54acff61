import { parseWholeNumber } from "../../utils/parse-number";

import type { DateOrder } from "./date-cells";
import {
  type ColumnFields,
  type ImportField,
  type ImportKind,
  listMissingFields,
} from "./import-fields";
import { getHeaderKey, matchHeaders } from "./match-headers";
import type { Table, TableRow } from "./parse-table";

/** A column whose header fits several fields. It stays unused until the owner picks one. */
export type AmbiguousColumn = { columnIndex: number; candidates: ImportField[] };

/** How a table is read. The owner can correct each suggestion. */
export type ImportSettings = {
  kind: ImportKind;
  fields: ColumnFields;
  ambiguousColumns: AmbiguousColumn[];
  /** The owner's answer, for a file whose dates do not settle their order. */
  dateOrder: DateOrder | null;
};

const PRICE_HEADER_KEYS = ["price", "cost", "unitprice", "unitcost"];
const QUANTITY_HEADER_KEYS = ["quantity", "qty", "count"];

const detectKind = ({ headers }: Table): ImportKind => {
  const getScore = (kind: ImportKind): number => {
    const fields = matchHeaders(kind, headers);
    return fields.filter(Boolean).length - listMissingFields(kind, fields).length;
  };
  const hasSerials = matchHeaders("firearms", headers).includes("serial");
  return hasSerials || getScore("firearms") >= getScore("lots") ? "firearms" : "lots";
};

/** Whether most quantities are under one box, as in "Qty 4, Rounds per box 50". */
const mayCountBoxes = ({ rows }: Table, fields: ColumnFields): boolean => {
  const getCount = ({ cells }: TableRow, field: ImportField): number =>
    parseWholeNumber(cells[fields.indexOf(field)] ?? "") ?? NaN;
  const smallRows = rows.filter((row) => getCount(row, "quantity") < getCount(row, "roundsPerBox"));
  return !fields.includes("boxCount") && smallRows.length > rows.length / 2;
};

const listAmbiguousLotColumns = (table: Table, fields: ColumnFields): AmbiguousColumn[] =>
  table.headers.map(getHeaderKey).flatMap((key, columnIndex): AmbiguousColumn[] => {
    const costFields: ImportField[] = ["costPerRound", "costPerBox", "totalCost"];
    if (PRICE_HEADER_KEYS.includes(key) && !costFields.some((field) => fields.includes(field))) {
      return [{ columnIndex, candidates: costFields }];
    }
    const isBareQuantity = fields[columnIndex] === "quantity" && QUANTITY_HEADER_KEYS.includes(key);
    if (isBareQuantity && mayCountBoxes(table, fields)) {
      return [{ columnIndex, candidates: ["boxCount", "quantity"] }];
    }
    return [];
  });

export const suggestSettings = (table: Table, kind = detectKind(table)): ImportSettings => {
  const fields = matchHeaders(kind, table.headers);
  const ambiguousColumns = kind === "lots" ? listAmbiguousLotColumns(table, fields) : [];
  for (const { columnIndex } of ambiguousColumns) {
    fields[columnIndex] = null;
  }
  return { kind, fields, ambiguousColumns, dateOrder: null };
};

/** A field has one column, so the column that held `field` before becomes unused. */
export const assignField = (
  settings: ImportSettings,
  columnIndex: number,
  field: ImportField | null,
): ImportSettings => {
  const fields = settings.fields.map((other) => (other === field ? null : other));
  fields[columnIndex] = field;
  return { ...settings, fields };
};

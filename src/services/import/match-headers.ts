import { compactText } from "../../utils/search-text";

import { type ColumnFields, type ImportField, type ImportKind, listFields } from "./import-fields";

// Only hints that leave the meaning alone: "Weight (g)" is not a weight in grains.
const CURRENCY_HINT = /\((?:[$€£]|[A-Z]{3})\)|\b(?:USD|EUR|GBP|CAD|AUD)$/;
const UNIT_HINT = /\((?:gr|grains?|rds|rounds|optional|required|[dmy./-]{6,10})\)/i;

const MAX_HEADER_LENGTH = 80;

export const getHeaderKey = (header: string): string =>
  compactText(header.slice(0, MAX_HEADER_LENGTH).replace(CURRENCY_HINT, "").replace(UNIT_HINT, ""));

const fieldMapsByKind: Partial<Record<ImportKind, Map<string, ImportField>>> = {};

/** The keys of each field are in order of preference. */
const getFieldsByHeaderKey = (kind: ImportKind): Map<string, ImportField> =>
  (fieldMapsByKind[kind] ??= new Map(
    listFields(kind).flatMap(([field, { label, aliases }]) =>
      [label, ...aliases.split(",")].map((name) => [compactText(name), field] as const),
    ),
  ));

export const countKnownHeaders = (cells: string[]): number =>
  cells
    .map(getHeaderKey)
    .filter(
      (key) => getFieldsByHeaderKey("firearms").has(key) || getFieldsByHeaderKey("lots").has(key),
    ).length;

export const matchHeaders = (kind: ImportKind, headers: string[]): ColumnFields => {
  const headerKeys = headers.map(getHeaderKey);
  const fields: ColumnFields = headers.map(() => null);
  for (const [key, field] of getFieldsByHeaderKey(kind)) {
    if (headerKeys.includes(key) && !fields.includes(field)) {
      fields[headerKeys.indexOf(key)] = field;
    }
  }
  return fields;
};

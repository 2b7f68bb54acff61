import type { CostTotal } from "../../../domain/cost";
import { UNKNOWN_VALUE } from "../../../utils/format-number";
import { formatMoney } from "../../../utils/money";

export type Column = { title: string; widthPercent: number; isNumeric?: boolean };

const MARKUP_CHARACTERS = /[&<>"]/g;

const encodeCharacter = (character: string): string => `&#${character.charCodeAt(0)};`;

/** The owner's text must pass through this before it is placed in markup. */
export const escapeHtml = (text: string): string =>
  text.replace(MARKUP_CHARACTERS, encodeCharacter);

export const formatAmount = (hundredths: number | null, currency: string): string =>
  hundredths === null ? UNKNOWN_VALUE : formatMoney(Math.round(hundredths), currency);

export const renderTextCell = (text: string | null): string =>
  `<td>${escapeHtml(text ?? UNKNOWN_VALUE)}</td>`;

export const renderNumberCell = (formattedNumber: string): string =>
  `<td class="number">${formattedNumber}</td>`;

/** Rows that stay on one page, with `notes` under all columns but the first. */
export const renderRowGroup = (columns: Column[], rowsHtml: string, notes = ""): string =>
  notes === ""
    ? `<tbody>${rowsHtml}</tbody>`
    : `<tbody>${rowsHtml}<tr><td></td><td class="notes" colspan="${columns.length - 1}">${escapeHtml(notes)}</td></tr></tbody>`;

/** `formattedTotals` fill the last columns. A `tfoot` would repeat on every page. */
export const renderTotalRow = (
  columns: Column[],
  label: string,
  formattedTotals: string[],
): string =>
  `<tbody class="total"><tr>
    <td colspan="${columns.length - formattedTotals.length}">${escapeHtml(label)}</td>
    ${formattedTotals.map(renderNumberCell).join("")}
  </tr></tbody>`;

export const formatTotalLabel = (label: string, { isPartial }: CostTotal): string =>
  isPartial ? `${label} (the amount leaves out rows without a price)` : label;

const renderHeaderCell = ({ title, widthPercent, isNumeric }: Column): string =>
  `<th class="${isNumeric ? "number" : ""}" style="width: ${widthPercent}%">${title}</th>`;

export const renderTable = (columns: Column[], rowGroups: string[]): string =>
  `<table><thead><tr>${columns.map(renderHeaderCell).join("")}</tr></thead>${rowGroups.join("")}</table>`;

/** Renders nothing when there are no `blocks`. */
export const renderSection = (title: string, blocks: string[]): string =>
  blocks.length === 0 ? "" : `<section><h2>${title}</h2>${blocks.join("")}</section>`;

/** A null value is shown as unknown, and an undefined one is left out. */
export const renderProperties = (
  valuesByLabel: Record<string, string | null | undefined>,
): string => {
  const items = Object.entries(valuesByLabel)
    .filter(([, value]) => value !== undefined)
    .map(
      ([label, value]) =>
        `<div><dt>${label}</dt><dd>${escapeHtml(value ?? UNKNOWN_VALUE)}</dd></div>`,
    );
  return `<dl class="properties">${items.join("")}</dl>`;
};

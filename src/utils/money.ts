import { parseWholeNumber } from "./parse-number";

const CURRENCY_SYMBOLS = /^[$€£¥]\s*|\s*[$€£¥]$/g;
const AMOUNT_WITH_DECIMALS = /^(.*)([.,])(\d{0,2})$/;

/**
 * Returns integer hundredths, or null for text that is no amount. A separator is decimal when up
 * to two digits follow it, and groups thousands when three do.
 */
export const parseMoney = (text: string): number | null => {
  const amount = text.trim().replace(CURRENCY_SYMBOLS, "");
  const [, wholeText = amount, separator, decimals = ""] = AMOUNT_WITH_DECIMALS.exec(amount) ?? [];
  if (separator && wholeText.includes(separator)) {
    return null;
  }
  const wholeUnits = wholeText === "" && decimals !== "" ? 0 : parseWholeNumber(wholeText);
  return wholeUnits === null ? null : wholeUnits * 100 + Number(decimals.padEnd(2, "0"));
};

/** The amount as plain text for an input or a CSV cell. */
export const formatPlainAmount = (hundredths: number | null | undefined): string =>
  typeof hundredths === "number" ? (hundredths / 100).toFixed(2) : "";

const formatsByKey = new Map<string, Intl.NumberFormat>();

/** A cost per round needs a `maximumFractionDigits` of 3. */
export const formatMoney = (
  hundredths: number,
  currency: string,
  maximumFractionDigits = 2,
): string => {
  const key = `${currency}:${maximumFractionDigits}`;
  const format =
    formatsByKey.get(key) ??
    new Intl.NumberFormat(undefined, {
      style: "currency",
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits,
    });
  formatsByKey.set(key, format);
  return format.format(hundredths / 100);
};

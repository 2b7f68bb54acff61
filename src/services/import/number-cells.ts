import { CURRENCY_NAMES } from "../../domain/currencies";

const EXPONENT_NOTATION = /^\d(?:[.,]\d+)?e[+-]\d+$/i;
const COUNT_UNIT = /(\d) ?(?:rounds?|rnds?|rds?|shells?|shots?|box(?:es)?|ct|pcs)\.?$/i;
const ZERO_DECIMALS = /(\d)[.,]0{1,2}$/;
const DECIMAL_NUMBER = /^(?:\d+|\d*[.,]\d+)$/;
const LONG_DECIMALS = /^\d+[.,]\d{4,}$/;
const RATE_SUFFIX = /(?:\/|per ) ?(?:round|rnd|rd|box)$|(?:each|ea)$/i;
const CURRENCY_MARK = new RegExp(
  `[$€£]|(?<![a-z])(?:${Object.keys(CURRENCY_NAMES).join("|")})(?![a-z])`,
  "gi",
);

const CURRENCIES_BY_SYMBOL: Record<string, string[]> = {
  $: ["USD", "CAD", "AUD", "NZD", "MXN", "ARS"],
  "€": ["EUR"],
  "£": ["GBP"],
};

export const isExponentNotation = (text: string): boolean => EXPONENT_NOTATION.test(text);

const toNumber = (text: string): number => Number(text.replace(",", "."));

const expandExponent = (text: string): string =>
  isExponentNotation(text) ? String(toNumber(text)) : text;

/** For values too small to have thousands: the separator in "1.125" or "0,285" is decimal. */
export const parseDecimal = (text: string): number | null =>
  DECIMAL_NUMBER.test(text) || isExponentNotation(text) ? toNumber(text) : null;

/** Rewrites a spreadsheet's count ("50 rds", "50.0") as it would be typed into a form. */
export const normalizeCount = (text: string): string =>
  expandExponent(text.replace(COUNT_UNIT, "$1")).replace(ZERO_DECIMALS, "$1");

export const removeMoneyUnits = (text: string): string =>
  text.replace(RATE_SUFFIX, "").replace(CURRENCY_MARK, "").trim();

/** Rewrites a spreadsheet's amount ("USD 19.9900") as it would be typed into a form. */
export const normalizeAmount = (text: string): string => {
  const amount = expandExponent(removeMoneyUnits(text));
  return LONG_DECIMALS.test(amount) ? toNumber(amount).toFixed(2) : amount;
};

/** Returns the currency code in `text`, else its currency symbol. */
export const findCurrencyMark = (text: string): string | undefined => {
  const marks = text.toUpperCase().match(CURRENCY_MARK);
  return marks?.find((mark) => mark in CURRENCY_NAMES) ?? marks?.[0];
};

/** Returns the codes that `mark` can stand for, the most common first. */
export const listCurrencies = (mark: string): string[] => CURRENCIES_BY_SYMBOL[mark] ?? [mark];

import { memoize } from "./memoize";

const REDACTED_SERIAL = "[serial]";

const SEPARATORS = /[\s._/\u2010-\u2015-]/g;
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/g;

// A shorter serial would also match inside unrelated words and numbers.
const MIN_SUBSTRING_LENGTH = 4;

// What owners type for a firearm that has no serial, without separators.
const NO_SERIAL_PATTERN = /^(|na|none|nsn|unknown)$/;

const escapeRegExp = (text: string): string => text.replace(REGEXP_SYNTAX, "\\$&");

const normalizeText = (text: string): string => text.replace(SEPARATORS, "").toLowerCase();

const replaceSerial = (text: string, normalizedSerial: string): string => {
  const pattern = [...normalizedSerial].map(escapeRegExp).join(`${SEPARATORS.source}*`);
  const boundedPattern =
    normalizedSerial.length < MIN_SUBSTRING_LENGTH ? `(?<!\\w)${pattern}(?!\\w)` : pattern;
  return text.replace(new RegExp(boundedPattern, "gi"), REDACTED_SERIAL);
};

/** Returns a function that replaces each of `serials` in a text, whatever its case and separators. */
export const createSerialRedactor = (serials: string[]): ((text: string) => string) => {
  const normalizedSerials = serials
    .map(normalizeText)
    .filter((serial) => !NO_SERIAL_PATTERN.test(serial))
    // Longest first, because one serial can be part of another.
    .sort((first, second) => second.length - first.length);

  // Locations, calibers and parts repeat thousands of times.
  return memoize((text: string) => {
    const normalizedText = normalizeText(text);
    return normalizedSerials
      .filter((serial) => normalizedText.includes(serial))
      .reduce(replaceSerial, text);
  });
};

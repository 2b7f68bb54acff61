import calibers from "../../assets/catalogs/calibers.json";
import { compactText, foldText, removePunctuation, splitWords } from "../utils/search-text";

export const CARTRIDGE_SHAPES = ["pistolCartridge", "rifleCartridge", "shotshell"] as const;

export type CartridgeShape = (typeof CARTRIDGE_SHAPES)[number];

type SearchEntry = {
  name: string;
  compactName: string;
  searchTexts: string[];
};

// Without its unit, "10mm" could also mean 10 Gauge.
const REQUIRES_UNIT = /^\d{1,2}mm$/;

// The catalogue writes "5.56" and "7.62x39" without a unit; a query may add "mm" or just "m".
const DIMENSION_WITH_UNIT = /(\d[.,x]\d+)\s*mm?\b/;

/** Returns a key shared by spellings that differ only in case, spacing, punctuation or "mm". */
const getSpellingKey = (spelling: string): string => {
  const compactSpelling = foldText(spelling)
    .replace(/\band\b/g, "")
    .replace(/\s/g, "")
    .replace(/^0\./, "");

  // A decimal separator is significant: "12.70" is a diameter, "12/70" is a 12 Gauge shell.
  const key = compactSpelling
    .split(/(?<=\d)[.,](?=\d)/)
    .map(removePunctuation)
    .join(".");

  return REQUIRES_UNIT.test(key) ? key : key.replace(/(\d)mm/g, "$1");
};

let namesBySpellingKey: Map<string, string> | undefined;

const getNamesBySpellingKey = (): Map<string, string> => {
  namesBySpellingKey ??= new Map(
    calibers.flatMap(({ name, aliases }) =>
      [name, ...aliases].map((spelling) => [getSpellingKey(spelling), name] as const),
    ),
  );
  return namesBySpellingKey;
};

let searchEntries: SearchEntry[] | undefined;

const getSearchEntries = (): SearchEntry[] => {
  searchEntries ??= calibers.map(({ name, aliases }) => {
    const spellings = [name, ...aliases];
    // Spelling keys omit "mm", so indexing both forms finds "7mm rem" and "7 rem".
    const searchTexts = [...spellings, ...spellings.map(getSpellingKey)].map(compactText);
    return { name, compactName: compactText(name), searchTexts: [...new Set(searchTexts)] };
  });
  return searchEntries;
};

const findNames = (predicate: (entry: SearchEntry) => boolean): string[] =>
  getSearchEntries()
    .filter(predicate)
    .map(({ name }) => name);

/**
 * Maps a known spelling to its catalogue name and returns any other `input` trimmed.
 * It never matches by similarity, because similar names denote different cartridges.
 */
export const normalizeCaliber = (input: string): string =>
  getNamesBySpellingKey().get(getSpellingKey(input)) ?? input.trim();

/** Returns the key for comparing and grouping calibers. It is not for display. */
export const getCaliberKey = (input: string): string => normalizeCaliber(input).toLowerCase();

export const isSameCaliber = (first: string, second: string): boolean =>
  getCaliberKey(first) === getCaliberKey(second);

/** Returns undefined for a caliber outside the catalogue. .22 LR counts as a pistol cartridge. */
export const findCartridgeShape = (caliber: string): CartridgeShape | undefined => {
  const catalogName = normalizeCaliber(caliber);
  const entry = calibers.find(({ name }) => name === catalogName);
  return CARTRIDGE_SHAPES.find((shape) => shape === entry?.shape);
};

/**
 * Returns the catalogue names that match `query`, ranked: exact spelling, name prefix, alias prefix,
 * every word present. Names of equal rank keep the catalogue's popularity order.
 */
export const searchCalibers = (query: string): string[] => {
  const exactMatch = getNamesBySpellingKey().get(getSpellingKey(query));
  const words = splitWords(foldText(query).replace(DIMENSION_WITH_UNIT, "$1")).map(compactText);
  const prefix = words.join("");
  const hasPrefix = (text: string): boolean => text.startsWith(prefix);
  const hasEveryWord = (text: string): boolean => words.every((word) => text.includes(word));

  return [
    ...new Set([
      ...(exactMatch === undefined ? [] : [exactMatch]),
      ...findNames(({ compactName }) => hasPrefix(compactName)),
      ...findNames(({ searchTexts }) => searchTexts.some(hasPrefix)),
      ...findNames(({ searchTexts }) => searchTexts.some(hasEveryWord)),
    ]),
  ];
};

import models from "../../assets/catalogs/models.json";
import type { FirearmType } from "../types/records";
import {
  compactText,
  foldText,
  removePunctuation,
  splitAtPunctuation,
  splitWords,
} from "../utils/search-text";

export type CatalogModel = {
  id: string;
  make: string;
  model: string;
  type: FirearmType;
  calibers: string[];
};

// `names` and `tokens` have a space on both sides of every item. One native `includes` call then
// tests all items for equality or a prefix, which is faster than an interpreted loop over them.
type IndexEntry = {
  catalogModel: CatalogModel;
  names: string;
  tokens: string;
};

type Matcher = (entry: IndexEntry) => boolean;

// A JSON import widens `type` to string; test/catalogs.test.ts validates its values.
const CATALOG_MODELS = models as CatalogModel[];

/** Splits `text` into runs of digits and runs of letters: "M&P15 Sport" gives mp, 15, sport. */
const tokenizeText = (text: string): string[] =>
  removePunctuation(foldText(text)).match(/\d+|[^\d\s]+/g) ?? [];

/** Owners write both "Model 70" and "70", whichever the catalogue uses. */
const removeModelPrefix = (text: string): string => text.replace(/\bmodel\s*(?=\d)/i, "");

/** Returns the spellings that can precede `model`: the make, its first word and its initials. */
const listMakeSpellings = ({ make, model }: CatalogModel): string[] => {
  const words = splitAtPunctuation(foldText(make));
  const spellings = [words.join(""), ...words.slice(0, 1)];
  const initials = words.map((word) => word.charAt(0)).join("");

  // A single initial is usual only before a number ("G19"); otherwise "re" would find "Ruger EC9s".
  return initials.length > 1 || /^\d/.test(model) ? [...spellings, initials] : spellings;
};

const joinItems = (items: string[]): string => ` ${items.join(" ")} `;

const createIndexEntry = (catalogModel: CatalogModel): IndexEntry => {
  const makeSpellings = listMakeSpellings(catalogModel);
  const modelName = compactText(removeModelPrefix(catalogModel.model));
  const fullName = `${catalogModel.make} ${catalogModel.model}`;
  const spacedName = splitAtPunctuation(fullName.replace(/&/g, " and ")).join(" ");

  return {
    catalogModel,
    names: joinItems([modelName, ...makeSpellings.map((spelling) => spelling + modelName)]),
    tokens: joinItems([...makeSpellings, ...tokenizeText(`${fullName} ${spacedName}`)]),
  };
};

let searchIndex: IndexEntry[] | undefined;

const getSearchIndex = (): IndexEntry[] => {
  searchIndex ??= CATALOG_MODELS.map(createIndexEntry);
  return searchIndex;
};

/** Returns one matcher per rank, strictest first. */
const createMatchers = (queryTokens: string[], isIncomplete: boolean): Matcher[] => {
  const compactQuery = queryTokens.join("");
  const exactName = ` ${compactQuery} `;
  const namePrefix = ` ${compactQuery}`;
  const exactTokens = queryTokens.map((token) => ` ${token} `);
  const tokenPrefixes = queryTokens.map((token) => ` ${token}`);

  return [
    ({ names }) => !isIncomplete && names.includes(exactName),
    ({ names }) => names.includes(namePrefix),
    ({ tokens }) => exactTokens.every((token) => tokens.includes(token)),
    ({ tokens }) => tokenPrefixes.every((prefix) => tokens.includes(prefix)),
    ({ names }) => names.includes(compactQuery),
  ];
};

/**
 * Returns at most `limit` models that match `query`, best first. Models of equal rank keep the
 * catalogue's popularity order. A blank query matches nothing.
 */
export const searchModels = (query: string, limit: number): CatalogModel[] => {
  const queryTokens = tokenizeText(removeModelPrefix(query));
  if (queryTokens.length === 0) {
    return [];
  }

  // A trailing separator implies more input: "10/" is a prefix of "10/22", not the name "10".
  const isIncomplete = /[-/&]$/.test(query);
  const matchers = createMatchers(queryTokens, isIncomplete);
  const matches = matchers.flatMap((matcher) => getSearchIndex().filter(matcher));
  return [...new Set(matches)].slice(0, limit).map(({ catalogModel }) => catalogModel);
};

let modelsByName: Map<string, CatalogModel> | undefined;

/** Matches the whole name, whatever its spelling: "S&W" "Model 686", or "Glock" "G19". */
export const findModel = (make: string, model: string): CatalogModel | undefined => {
  modelsByName ??= new Map(
    getSearchIndex().flatMap(({ catalogModel, names }) =>
      listMakeSpellings(catalogModel).flatMap((spelling) =>
        splitWords(names).map((name) => [`${spelling} ${name}`, catalogModel] as const),
      ),
    ),
  );
  const makeSpelling = compactText(make.replace(/\band\b/i, ""));
  return modelsByName.get(`${makeSpelling} ${compactText(removeModelPrefix(model))}`);
};

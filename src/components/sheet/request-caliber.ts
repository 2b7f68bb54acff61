import { isSameCaliber, normalizeCaliber, searchCalibers } from "../../domain/caliber";
import { removeDuplicates } from "../../utils/collections";
import { matchesQuery } from "../../utils/search-text";

import { type Option, requestOption } from "./request-option";

export type CaliberSuggestions = { calibers: string[]; reason: string };

const listOptions = (suggestions: CaliberSuggestions, query: string): Option<string>[] => {
  const suggested = suggestions.calibers.filter((caliber) => matchesQuery(caliber, query));
  const options = removeDuplicates([...suggested, ...searchCalibers(query)]).map((caliber) => ({
    value: caliber,
    label: caliber,
    detail: suggestions.calibers.includes(caliber) ? suggestions.reason : undefined,
  }));

  const typedCaliber = normalizeCaliber(query);
  if (typedCaliber === "" || options.some(({ value }) => isSameCaliber(value, typedCaliber))) {
    return options;
  }
  return [...options, { value: typedCaliber, label: typedCaliber, detail: "Use as typed" }];
};

/** Offers `suggestions`, then the catalogue, then whatever the owner types. */
export const requestCaliber = (
  suggestions: CaliberSuggestions = { calibers: [], reason: "" },
  selectedCaliber?: string,
): Promise<string | undefined> =>
  requestOption({
    title: "Caliber",
    options: listOptions(suggestions, ""),
    selectedValue: selectedCaliber,
    searchPlaceholder: "Search, or type your own",
    searchOptions: (query) => listOptions(suggestions, query),
  });

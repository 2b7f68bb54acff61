const COMBINING_MARKS = /[\u0300-\u036f]/g;

// ASCII punctuation plus typographic dashes and quotes. A negated [a-z0-9] class
// would also remove the letters of other scripts.
const PUNCTUATION = /[!-/:-@[-`{-~\u2010-\u2027]/g;

/** Lowercases `text`, removes its accents and replaces "×" with "x". */
export const foldText = (text: string): string =>
  text.toLowerCase().normalize("NFD").replace(COMBINING_MARKS, "").replace(/×/g, "x");

export const removePunctuation = (text: string): string => text.replace(PUNCTUATION, "");

export const splitWords = (text: string): string[] => text.match(/\S+/g) ?? [];

/** Splits `text` at whitespace and at punctuation. */
export const splitAtPunctuation = (text: string): string[] =>
  splitWords(text.replace(PUNCTUATION, " "));

/** Folds `text` and removes its punctuation and whitespace. */
export const compactText = (text: string): string => splitAtPunctuation(foldText(text)).join("");

/** Whether every word of `query` occurs in `text`, ignoring case, accents and punctuation. */
export const matchesQuery = (text: string, query: string): boolean => {
  // Punctuation can stand for nothing ("10/22", "1022") or for a space ("CZ-75", "CZ 75").
  const foldedText = foldText(text);
  const joinedText = removePunctuation(foldedText);
  const spacedText = splitAtPunctuation(foldedText).join(" ");

  return splitWords(foldText(query)).every(
    (word) =>
      joinedText.includes(removePunctuation(word)) ||
      spacedText.includes(splitAtPunctuation(word).join(" ")),
  );
};

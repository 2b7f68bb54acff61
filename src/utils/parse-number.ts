const PLAIN_DIGITS = /^\d+$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([,.'’\s])\d{3}(\1\d{3})*$/;

/** Accepts digits with or without thousands separators. Returns null for anything else. */
export const parseWholeNumber = (text: string): number | null => {
  const trimmedText = text.trim();
  if (!PLAIN_DIGITS.test(trimmedText) && !GROUPED_DIGITS.test(trimmedText)) {
    return null;
  }
  return Number(trimmedText.replace(/\D/g, ""));
};

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });

/** Orders names alphabetically, with "Glock 9" before "Glock 19". */
export const compareNames = (first: string, second: string): number =>
  nameCollator.compare(first, second);

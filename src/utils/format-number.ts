/** Shown for a figure that is not known, which must never look like 0. */
export const UNKNOWN_VALUE = "--";

const countFormat = new Intl.NumberFormat();

export const formatCount = (count: number): string => countFormat.format(count);

export const formatSignedCount = (count: number): string =>
  count > 0 ? `+${formatCount(count)}` : formatCount(count);

export const pluralize = (count: number, singular: string, plural = `${singular}s`): string =>
  count === 1 ? singular : plural;

export const formatQuantity = (count: number, singular: string, plural?: string): string =>
  `${formatCount(count)} ${pluralize(count, singular, plural)}`;

export const formatRounds = (rounds: number): string => formatQuantity(rounds, "round");

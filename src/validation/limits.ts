export const LIMITS = {
  nameLength: 60,
  serialLength: 40,
  textLength: 120,
  notesLength: 5_000,
  quantity: 1_000_000,
  grain: 10_000,
  lineRounds: 10_000,
  sessionLines: 50,
  photos: 10,
  intervalDays: 36_500,
  /** In whole currency units. */
  amount: 100_000_000,
} as const;

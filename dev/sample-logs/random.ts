import type { RecordMetadata, Timestamp } from "../../src/types/records";

export type Random = {
  /** Both bounds are inclusive. */
  pickInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  createUuid: () => string;
};

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` always gives the same log. */
export const createRandom = (seed: number): Random => {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  const pickInteger = (min: number, max: number): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  };

  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
    createUuid: () =>
      "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => pickInteger(0, 15).toString(16)),
  };
};

export const createMetadata = (random: Random, createdAt: Timestamp): RecordMetadata => ({
  id: random.createUuid(),
  createdAt,
  updatedAt: createdAt,
  deletedAt: null,
});

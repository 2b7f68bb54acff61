const isContainer = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

/** Compares two JSON values, whatever the order of their objects' keys. */
export const isSameJson = (first: unknown, second: unknown): boolean => {
  if (!isContainer(first) || !isContainer(second)) {
    return first === second;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isSameJson(first[key], second[key]))
  );
};

/** Keeps every result for as long as the returned function lives. */
export const memoize = <Input>(
  computeResult: (input: Input) => string,
): ((input: Input) => string) => {
  const resultsByInput = new Map<Input, string>();
  return (input) => {
    let result = resultsByInput.get(input);
    if (result === undefined) {
      result = computeResult(input);
      resultsByInput.set(input, result);
    }
    return result;
  };
};

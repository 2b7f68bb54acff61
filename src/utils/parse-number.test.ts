import { parseWholeNumber } from "./parse-number";

describe("parseWholeNumber", () => {
  it.each(["1000", " 1000 ", "1,000", "1.000", "1 000", "1\u202f000", "1'000"])(
    "reads %j as 1000",
    (text) => {
      expect(parseWholeNumber(text)).toBe(1000);
    },
  );

  it.each(["", "12.5", "-3", "1e3", "1,00", "0.500", "1,000.000", "ten", "0x10"])(
    "rejects %j",
    (text) => {
      expect(parseWholeNumber(text)).toBeNull();
    },
  );
});

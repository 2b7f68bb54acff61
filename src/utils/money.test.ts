import { formatMoney, parseMoney } from "./money";

describe("parseMoney", () => {
  it.each([
    ["19.99", 1_999],
    ["19,99", 1_999],
    ["0", 0],
    ["19.9", 1_990],
    [".5", 50],
    ["20.", 2_000],
    ["$1,299.00", 129_900],
    ["1.299,00 €", 129_900],
    ["1,299", 129_900],
  ])("reads %j as %i hundredths", (text, expectedHundredths) => {
    expect(parseMoney(text)).toBe(expectedHundredths);
  });

  it.each(["", ".", "-5", "12..50", "0.285", "1.234.56", "1e3", "free"])("rejects %j", (text) => {
    expect(parseMoney(text)).toBeNull();
  });
});

it("formats hundredths in the given currency", () => {
  expect(formatMoney(129_900, "EUR")).toBe("€1,299.00");
});

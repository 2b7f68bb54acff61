import { formatShare } from "./format-statistics";

it.each([
  [1, "<1%"],
  [555, "56%"],
  [999, "99%"],
  [1_000, "100%"],
])("shows %i of 1,000 as %s", (part, expectedText) => {
  expect(formatShare(part, 1_000)).toBe(expectedText);
});

import { buildCalendarWeeks, getIntensityThresholds } from "./heat-map";
import { getFirstWeekday } from "./week";

/** Builds October 2026 with `roundCounts` on its first days. */
const buildOctober = (roundCounts) => {
  const days = roundCounts.map((rounds, index) => ({
    rounds,
    startedAt: new Date(2026, 9, index + 1, 23, 30).getTime(),
  }));
  return buildCalendarWeeks(
    { start: new Date(2026, 9).getTime(), days },
    getIntensityThresholds(days),
  );
};

const listIntensities = (roundCounts) =>
  buildOctober(roundCounts)
    .flat()
    .filter((cell) => cell.day)
    .map((cell) => cell.intensity);

it("splits range days into thirds by rounds", () => {
  expect(listIntensities([1_000, 20, 300])).toEqual(["high", "low", "medium"]);
});

it("gives an only range day the highest intensity", () => {
  expect(listIntensities([5])).toEqual(["high"]);
});

it("pads a month to whole weeks", () => {
  expect(buildOctober([]).map((week) => week.length)).toEqual([7, 7, 7, 7, 7]);
});

it("puts a late session in the cell of its local date", () => {
  expect(
    buildOctober([5])
      .flat()
      .find((cell) => cell.day).dayOfMonth,
  ).toBe(1);
});

it.each([
  ["en-US", 0],
  ["en-US-u-hc-h23", 0],
  ["en-GB", 1],
  ["pl", 1],
])("starts the week in %s on day %i", (locale, expectedWeekday) => {
  expect(getFirstWeekday(locale)).toBe(expectedWeekday);
});

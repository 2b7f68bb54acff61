import { inferDateOrder, parseDateCell } from "./date-cells";

const parseDate = (text) => parseDateCell(text, 2026);

it.each([
  "2021-04-09",
  "2021/4/9",
  "20210409",
  "2021-04-09T23:30:00Z",
  "9 Apr 2021",
  "09-APR-21",
  "April 9th, 2021",
  "Friday, April 9, 2021 at 4:05 PM",
  "44295",
])("reads %s as 9 April 2021 in either order", (text) => {
  expect(parseDate(text)).toEqual({ monthFirst: "2021-04-09", dayFirst: "2021-04-09" });
});

it.each(["4/9/2021", "04.09.21", "4-9-2021 16:05"])("gives both readings of %s", (text) => {
  expect(parseDate(text)).toEqual({ monthFirst: "2021-04-09", dayFirst: "2021-09-04" });
});

it.each(["2021", "April 2021", "2021-02-30", "13/13/2021", "4/9/202", "#VALUE!"])(
  "finds no date in %s",
  (text) => {
    expect(parseDate(text)).toEqual({ monthFirst: null, dayFirst: null });
  },
);

it("puts a two-digit year in the past", () => {
  expect(parseDate("6/21/68").monthFirst).toBe("1968-06-21");
});

it.each([
  [["4/9/2021", "6/21/2016"], "monthFirst"],
  [["4/9/2021", "21/6/2016"], "dayFirst"],
  [["4/9/2021", "2016-06-21", "21 Jun 2016"], null],
  [["6/21/2016", "21/6/2016"], null],
])("infers from %j the order %s", (texts, expectedOrder) => {
  expect(inferDateOrder(texts.map(parseDate))).toBe(expectedOrder);
});

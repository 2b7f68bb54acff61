import { formatDate, formatDaysAgo } from "./format-date";

it.each(["America/Denver", "Pacific/Auckland"])(
  "shows a calendar date unchanged in %s",
  (timeZone) => {
    setTimeZone(timeZone);

    expect(formatDate("2026-09-20")).toBe("Sep 20, 2026");
  },
);

it("follows a change of time zone for an instant", () => {
  const instant = Date.UTC(2026, 8, 20, 20);
  setTimeZone("America/Denver");
  expect(formatDate(instant)).toBe("Sep 20, 2026");

  setTimeZone("Pacific/Auckland");

  expect(formatDate(instant)).toBe("Sep 21, 2026");
});

it.each([
  ["2026-10-15", "Today"],
  ["2026-10-14", "Yesterday"],
  ["2026-10-10", "5 days ago"],
])("describes %s on 15 October as %s", (date, expectedText) => {
  expect(formatDaysAgo(date, new Date("2026-10-15T00:30").getTime())).toBe(expectedText);
});

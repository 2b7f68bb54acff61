import { createStockedLog } from "../../../test/support/stocked-log";
import { saveFirearm, saveSession, toTimestamp } from "../../../test/support/test-services";

const loadReport = async (services, filter = {}) =>
  (await services.statistics.loadStatistics({ period: "allTime", firearmId: null, ...filter }))
    .report;

/** Logs 10 rounds at each of `localTimes`. */
const createLogWithSessions = async (...localTimes) => {
  const { services, logRounds } = await createStockedLog();
  for (const localTime of localTimes) {
    await logRounds(10, { startedAt: toTimestamp(localTime) });
  }
  return services;
};

const listRanking = (entries) => entries.map(({ name, rounds }) => [name, rounds]);

it("has no report once the only session is deleted", async () => {
  const { services, logRounds } = await createStockedLog();

  await services.sessions.deleteSession((await logRounds(50)).id);

  expect(await loadReport(services)).toBeNull();
});

it("counts two sessions with the same start time as two", async () => {
  const services = await createLogWithSessions("2026-10-01T10:00", "2026-10-01T10:00");

  expect((await loadReport(services)).summary.sessionCount).toBe(2);
});

it.each(["America/Denver", "Pacific/Auckland"])(
  "starts a period at local midnight in %s",
  async (timeZone) => {
    setTimeZone(timeZone);
    const services = await createLogWithSessions("2026-07-31T23:59", "2026-08-01T00:00");

    expect((await loadReport(services, { period: "threeMonths" })).summary.sessionCount).toBe(1);
  },
);

it("draws a session that is dated tomorrow", async () => {
  const services = await createLogWithSessions("2026-10-16T09:00");

  expect((await loadReport(services)).timeline.buckets.at(-1).rounds).toBe(10);
});

it("draws no month before the first session", async () => {
  const services = await createLogWithSessions("2026-09-20T09:00");

  expect((await loadReport(services, { period: "twelveMonths" })).heatMap.months).toHaveLength(2);
});

it.each([
  ["2026-08-10", "day", 76],
  ["2026-01-10", "week", 42],
  ["2023-01-10", "month", 46],
  ["2006-11-10", "quarter", 81],
  ["1969-06-10", "year", 58],
])("charts a log that starts on %s by %s", async (date, expectedUnit, expectedCount) => {
  const { timeline } = await loadReport(await createLogWithSessions(`${date}T10:00`));

  expect([timeline.unit, timeline.buckets.length]).toEqual([expectedUnit, expectedCount]);
});

it("finds no gap between two sessions on one day", async () => {
  const services = await createLogWithSessions("2026-10-01T09:00", "2026-10-01T15:00");

  expect((await loadReport(services)).consistency.medianGap).toBeNull();
});

it("keeps the usual gap at a week despite one long break", async () => {
  const dates = ["2026-01-03", "2026-01-10", "2026-01-17", "2026-10-03"];
  const services = await createLogWithSessions(...dates.map((date) => `${date}T10:00`));

  expect((await loadReport(services)).consistency).toMatchObject({ medianGap: 7, longestGap: 259 });
});

it("ranks the rounds of a deleted firearm without its name", async () => {
  const { services, firearm, logRounds } = await createStockedLog();
  await logRounds(120);

  await services.firearms.deleteFirearm(firearm.id);

  expect(listRanking((await loadReport(services)).rankings.firearms)).toEqual([
    ["Deleted firearm", 120],
  ]);
});

it("ranks calibers by rounds, with spellings that differ in case as one", async () => {
  const { services, logRounds } = await createStockedLog();
  await logRounds(50);
  for (const [caliber, rounds] of Object.entries({ "Wildcat X": 40, "wildcat x": 20 })) {
    const { id: firearmId } = await saveFirearm(services, { caliber });
    await saveSession(services, { lines: [{ firearmId, rounds }] });
  }

  expect(listRanking((await loadReport(services)).rankings.calibers)).toEqual([
    ["Wildcat X", 60],
    ["9mm Luger", 50],
  ]);
});

it("falls back to all firearms when the selected one is deleted", async () => {
  const services = await createLogWithSessions("2026-10-01T09:00");
  const { id: firearmId } = await saveFirearm(services);

  await services.firearms.deleteFirearm(firearmId);

  expect((await loadReport(services, { firearmId })).summary.rounds).toBe(10);
});

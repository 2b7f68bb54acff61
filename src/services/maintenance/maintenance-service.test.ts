import { createStockedLog } from "../../../test/support/stocked-log";
import {
  changeFirstLine,
  saveEvent,
  saveFirearm,
  saveSession,
  toTimestamp,
} from "../../../test/support/test-services";
import { getEventTime } from "../../domain/maintenance";

const loadDetail = ({ services, firearm }) => services.firearms.loadFirearmDetail(firearm.id, 10);

const getRoundsSinceCleaning = async (log) => (await loadDetail(log)).lastCleaning.roundsSince;

const logCleaning = ({ services, firearm }, fields = {}) =>
  saveEvent(services, { firearmId: firearm.id, ...fields });

const MARCH_ENTRIES = {
  earlySession: { rounds: 300, localTime: "2026-03-01T10:00" },
  cleaning: { date: "2026-03-05" },
  lateSession: { rounds: 100, localTime: "2026-03-10T10:00" },
};

const createMarchLog = async (entryNames = Object.keys(MARCH_ENTRIES)) => {
  const log = await createStockedLog();
  for (const name of entryNames) {
    const { rounds, localTime, date } = MARCH_ENTRIES[name];
    log[name] = rounds
      ? await log.logRounds(rounds, { startedAt: toTimestamp(localTime) })
      : await logCleaning(log, { date });
  }
  return log;
};

describe.each(["America/Denver", "Pacific/Auckland"])(
  "rounds since cleaning, in %s",
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    it.each([
      [["earlySession", "cleaning", "lateSession"]],
      [["earlySession", "lateSession", "cleaning"]],
      [["cleaning", "lateSession", "earlySession"]],
    ])("follow the dates when entered as %j", async (entryNames) => {
      expect(await getRoundsSinceCleaning(await createMarchLog(entryNames))).toBe(100);
    });

    it.each([
      [
        "is edited",
        (log) => saveSession(log.services, changeFirstLine(log.earlySession, { rounds: 200 })),
      ],
      ["is deleted", (log) => log.services.sessions.deleteSession(log.earlySession.id)],
      [
        "gains starting rounds",
        (log) => saveFirearm(log.services, { ...log.firearm, startingRounds: 1_000 }),
      ],
    ])("stay the same when earlier history %s", async (_name, changeHistory) => {
      const log = await createMarchLog();

      await changeHistory(log);

      expect(await getRoundsSinceCleaning(log)).toBe(100);
    });

    it("include a session logged after today's cleaning", async () => {
      const log = await createStockedLog();
      await logCleaning(log);

      await log.logRounds(80);

      expect(await getRoundsSinceCleaning(log)).toBe(80);
    });

    it("exclude a session logged before today's cleaning", async () => {
      const log = await createStockedLog();
      await log.logRounds(80);

      await logCleaning(log);

      expect(await getRoundsSinceCleaning(log)).toBe(0);
    });

    it("exclude the sessions of a back-dated cleaning's day", async () => {
      const log = await createStockedLog();
      await logCleaning(log, { date: "2026-10-10" });

      await log.logRounds(80, { startedAt: toTimestamp("2026-10-10T23:30") });

      expect(await getRoundsSinceCleaning(log)).toBe(0);
    });

    it("follow the times that the owner set", async () => {
      const log = await createStockedLog();
      log.services.adapters.clock.setTime("2026-10-15T20:00");

      await log.logRounds(80, { startedAt: toTimestamp("2026-10-15T14:00") });
      await logCleaning(log, { time: "09:00" });

      expect(await getRoundsSinceCleaning(log)).toBe(80);
    });
  },
);

it("keeps an event's order within its minute when only its notes change", async () => {
  const log = await createStockedLog();
  await log.logRounds(80);
  const cleaning = await logCleaning(log);

  await logCleaning(log, { ...cleaning, time: "12:00", notes: "Bore snake only" });

  expect(await getRoundsSinceCleaning(log)).toBe(0);
});

it("derives the round count at each event", async () => {
  const log = await createMarchLog();
  await saveFirearm(log.services, { ...log.firearm, startingRounds: 1_000 });

  expect((await loadDetail(log)).events).toMatchObject([{ roundsAtEvent: 1_300 }]);
});

it.each([
  ["date", { date: "2026-10-16" }],
  ["time", { time: "12:01" }],
])("refuses a future %s", async (field, fields) => {
  await expect(logCleaning(await createStockedLog(), fields)).rejects.toMatchObject({ field });
});

it("shows no time for a back-dated event after a change of time zone", async () => {
  setTimeZone("America/Denver");
  const log = await createStockedLog();
  await logCleaning(log, { date: "2026-10-10" });

  setTimeZone("Asia/Kathmandu");

  expect(getEventTime((await loadDetail(log)).events[0])).toBeNull();
});

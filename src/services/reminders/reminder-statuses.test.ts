import { createStockedLog } from "../../../test/support/stocked-log";
import {
  saveEvent,
  saveFirearm,
  saveReminder,
  toTimestamp,
} from "../../../test/support/test-services";
import { formatProgress } from "../../domain/reminder-text";

const createLogWithReminder = async (reminderFields) => {
  const log = await createStockedLog({ quantity: 10_000 });
  const { services, firearm } = log;
  const reminder = await saveReminder(services, { firearmId: firearm.id, ...reminderFields });

  const getStatus = async (id = reminder.id) => {
    const { reminders } = await services.firearms.loadFirearmDetail(firearm.id, 1);
    const { state, progress } = reminders.find((status) => status.reminder.id === id);
    return { state, text: formatProgress(progress[0]) };
  };
  const logEvent = (fields = {}) => saveEvent(services, { firearmId: firearm.id, ...fields });
  return { ...log, reminder, getStatus, logEvent };
};

describe("a reminder by rounds", () => {
  it.each([
    [399, "upcoming"],
    [400, "dueSoon"],
    [500, "due"],
    [501, "overdue"],
  ])("of 500 is, after %i rounds, %s", async (rounds, expectedState) => {
    const { logRounds, getStatus } = await createLogWithReminder({ everyRounds: 500 });

    await logRounds(rounds);

    expect((await getStatus()).state).toBe(expectedState);
  });

  it("is not due soon before any rounds were fired", async () => {
    const { getStatus } = await createLogWithReminder({ everyRounds: 50 });

    expect((await getStatus()).state).toBe("upcoming");
  });

  it("counts only sessions created after it while no event matches", async () => {
    const { services, firearm, logRounds, getStatus } = await createLogWithReminder({
      everyDays: 90,
    });
    await logRounds(300);
    const reminder = await saveReminder(services, { firearmId: firearm.id, everyRounds: 500 });

    await logRounds(40, { startedAt: toTimestamp("2026-10-14T10:00") });

    expect((await getStatus(reminder.id)).text).toBe("40 of 500 rounds · 460\u00a0left");
  });

  it("counts from the previous cleaning when the latest is deleted", async () => {
    const { services, logRounds, logEvent, getStatus } = await createLogWithReminder({
      everyRounds: 500,
    });
    await logRounds(70);
    await logEvent();
    await logRounds(200);
    const latestCleaning = await logEvent();

    await services.maintenance.deleteEvent(latestCleaning.id);

    expect((await getStatus()).text).toBe("200 of 500 rounds · 300\u00a0left");
  });

  it("stays overdue when it is saved with a new title", async () => {
    const { services, reminder, logRounds, getStatus } = await createLogWithReminder({
      everyRounds: 200,
    });
    await logRounds(210);

    await saveReminder(services, { ...reminder, title: "Field strip" });

    expect((await getStatus()).state).toBe("overdue");
  });

  it("is not reset by an event that unticks it", async () => {
    const { reminder, logRounds, logEvent, getStatus } = await createLogWithReminder({
      everyRounds: 200,
    });
    await logRounds(210);

    await logEvent({ skippedReminderIds: [reminder.id] });

    expect((await getStatus()).state).toBe("overdue");
  });

  it("is not reset by an event of another kind", async () => {
    const { logRounds, logEvent, getStatus } = await createLogWithReminder({ everyRounds: 200 });
    await logRounds(210);

    await logEvent({ kind: "inspection" });

    expect((await getStatus()).state).toBe("overdue");
  });

  it("stays off Home while it is paused", async () => {
    const { services, logRounds } = await createLogWithReminder({
      everyRounds: 200,
      active: false,
    });

    await logRounds(210);

    expect((await services.home.loadHome()).dueReminders).toEqual([]);
  });
});

describe("a reminder that names a part", () => {
  it.each([
    ["Recoil spring", "3,000 of 5,000 rounds · 2,000\u00a0left"],
    ["ÉJECTEUR", "0 of 5,000 rounds · 5,000\u00a0left"],
  ])("reads, after %s is replaced, %s", async (part, expectedText) => {
    const { logRounds, logEvent, getStatus } = await createLogWithReminder({
      kind: "partReplacement",
      part: "éjecteur",
      everyRounds: 5_000,
    });
    await logRounds(3_000);

    await logEvent({ kind: "partReplacement", part });

    expect((await getStatus()).text).toBe(expectedText);
  });
});

describe.each(["America/Denver", "Pacific/Auckland"])("a reminder by days, in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ["2026-09-23T21:00", { state: "upcoming", text: "Due in 8 days" }],
    ["2026-09-24T00:30", { state: "dueSoon", text: "Due in 7 days" }],
    ["2026-09-30T21:00", { state: "dueSoon", text: "Due in 1 day" }],
    ["2026-10-01T00:30", { state: "due", text: "Due today" }],
    ["2026-10-05T21:00", { state: "overdue", text: "4 days overdue" }],
  ])("due on 1 October is, at %s, %j", async (localTime, expectedStatus) => {
    const { services, logEvent, getStatus } = await createLogWithReminder({ everyDays: 30 });
    await logEvent({ date: "2026-09-01" });

    services.adapters.clock.setTime(localTime);

    expect(await getStatus()).toEqual(expectedStatus);
  });

  it("is not due soon on the day it was done", async () => {
    const { logEvent, getStatus } = await createLogWithReminder({ everyDays: 7 });

    await logEvent();

    expect((await getStatus()).state).toBe("upcoming");
  });

  it("starts from the acquired date while no event matches", async () => {
    const { services, firearm, getStatus } = await createLogWithReminder({ everyDays: 30 });

    await saveFirearm(services, { ...firearm, acquiredOn: "2026-09-20" });

    expect((await getStatus()).text).toBe("Due in 5 days");
  });
});

it("takes whichever of two intervals comes first", async () => {
  const { logRounds, getStatus } = await createLogWithReminder({ everyRounds: 200, everyDays: 90 });

  await logRounds(210);

  expect(await getStatus()).toEqual({ state: "overdue", text: "210 of 200 rounds · 10\u00a0over" });
});

it("lists overdue reminders on Home before those that are due soon", async () => {
  const { services, firearm, logRounds } = await createLogWithReminder({ everyRounds: 300 });
  await saveReminder(services, { firearmId: firearm.id, everyRounds: 200 });

  await logRounds(210);

  expect((await services.home.loadHome()).dueReminders.map(({ state }) => state)).toEqual([
    "overdue",
    "dueSoon",
  ]);
});

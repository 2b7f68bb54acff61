import { createStockedLog } from "../../../test/support/stocked-log";
import { saveEvent, saveReminder, toTimestamp } from "../../../test/support/test-services";

const reconcileNotifications = async ({ notifications, adapters }) => {
  await notifications.reconcileSchedule();
  return adapters.notifications;
};

const listFireTimes = async (services) =>
  (await reconcileNotifications(services)).listScheduled().map(({ fireAt }) => fireAt);

it.each([
  ["America/Denver", 17, "2026-11-01T09:00-07:00"],
  ["Pacific/Auckland", 171, "2027-04-04T09:00+12:00"],
])(
  "schedules 09:00 local time on the day the clocks change in %s",
  async (timeZone, everyDays, expectedTime) => {
    setTimeZone(timeZone);
    const { services, firearm } = await createStockedLog();

    await saveReminder(services, { firearmId: firearm.id, everyDays });

    expect(await listFireTimes(services)).toEqual([toTimestamp(expectedTime)]);
  },
);

it("moves the notification when the work is logged", async () => {
  const { services, firearm } = await createStockedLog();
  await saveReminder(services, { firearmId: firearm.id, everyDays: 30 });
  await reconcileNotifications(services);
  services.adapters.clock.setTime("2026-10-20T12:00");

  await saveEvent(services, { firearmId: firearm.id });

  expect(await listFireTimes(services)).toEqual([toTimestamp("2026-11-19T09:00")]);
});

it("cancels the notification of a deleted firearm", async () => {
  const { services, firearm } = await createStockedLog();
  await saveReminder(services, { firearmId: firearm.id, everyDays: 30 });
  await reconcileNotifications(services);

  await services.firearms.deleteFirearm(firearm.id);

  expect(await listFireTimes(services)).toEqual([]);
});

it("keeps only the 60 soonest notifications", async () => {
  const { services, firearm } = await createStockedLog();
  for (let everyDays = 70; everyDays > 0; everyDays -= 1) {
    await saveReminder(services, { firearmId: firearm.id, everyDays });
  }

  const fireTimes = await listFireTimes(services);

  expect(fireTimes).toHaveLength(60);
  expect(Math.max(...fireTimes)).toBe(toTimestamp("2026-12-14T09:00"));
});

it("notifies once, not again on later saves", async () => {
  const { services, firearm, logRounds } = await createStockedLog();
  await saveReminder(services, { firearmId: firearm.id, everyRounds: 200 });

  await logRounds(210);
  await logRounds(50);

  expect((await reconcileNotifications(services)).listDelivered()).toHaveLength(1);
});

it("keeps the firearm and the reminder's title off the lock screen", async () => {
  const { services, firearm } = await createStockedLog();

  await saveReminder(services, { firearmId: firearm.id, title: "Clean the Glock", everyDays: 30 });

  expect((await reconcileNotifications(services)).listScheduled()).toMatchObject([
    { title: "Cleaning is due", body: "Open RangeTally for the details." },
  ]);
});

it("shows a due reminder in the app without notifying when permission is denied", async () => {
  const { services, firearm, logRounds } = await createStockedLog();
  services.adapters.notifications.setPermission("denied");
  await saveReminder(services, { firearmId: firearm.id, everyRounds: 200 });

  await logRounds(210);

  expect((await reconcileNotifications(services)).listDelivered()).toEqual([]);
  expect((await services.home.loadHome()).dueReminders).toHaveLength(1);
});

it("treats a refusal as denied although the system would ask again", async () => {
  const { services } = await createStockedLog();
  jest
    .spyOn(services.adapters.notifications, "requestPermission")
    .mockResolvedValue("undetermined");

  await services.notifications.requestPermissionOnce();

  expect(await services.notifications.loadPermission()).toBe("denied");
});

import { createStockedLog } from "../../../test/support/stocked-log";
import { getTotalRounds, saveFirearm, saveReminder } from "../../../test/support/test-services";

let services;
let firearm;

beforeEach(async () => {
  const log = await createStockedLog({ quantity: 2_000 });
  ({ services, firearm } = log);
  await saveReminder(services, { firearmId: firearm.id, everyRounds: 500, everyDays: 30 });
  await log.logRounds(1_200);

  await services.firearms.saveDisposition(firearm.id, {
    disposition: "sold",
    dispositionOn: "2026-10-15",
    dispositionNote: "",
  });
});

it("keeps a sold firearm's rounds", async () => {
  expect(await getTotalRounds(services, firearm)).toBe(1_200);
});

it("keeps a sold firearm's name on its sessions", async () => {
  expect((await services.home.loadHome()).lastSession.lines[0].firearmName).toBe("Glock 19");
});

it("raises no notification for a sold firearm", async () => {
  await services.notifications.reconcileSchedule();

  expect(services.adapters.notifications.listScheduled()).toEqual([]);
});

it("leaves a sold firearm off Home, also after it is edited", async () => {
  await saveFirearm(services, { ...firearm, nickname: "Old carry" });

  expect(await services.home.loadHome()).toMatchObject({ firearmCount: 0, dueReminders: [] });
});

it("counts a sold firearm toward the free limit", async () => {
  expect((await services.limits.loadUsage()).firearms).toBe(1);
});

it("restores the reminders of a firearm that is brought back", async () => {
  await services.firearms.clearDisposition(firearm.id);

  expect((await services.home.loadHome()).dueReminders).toHaveLength(1);
});

import { createStockedLog } from "../../../test/support/stocked-log";
import { saveAmmoLot, saveEvent, saveFirearm } from "../../../test/support/test-services";

const repeatTask = (count, task) => Promise.all(Array.from({ length: count }, task));

const createFullLog = async () => {
  const log = await createStockedLog();
  const { services, firearm } = log;
  await repeatTask(2, () => saveFirearm(services));
  await repeatTask(9, () => saveAmmoLot(services));
  await repeatTask(30, () => log.logRounds(1));
  await repeatTask(20, () => saveEvent(services, { firearmId: firearm.id }));
  return log;
};

it("allows records up to each limit", async () => {
  const { services } = await createFullLog();

  expect(await services.limits.loadUsage()).toEqual({ firearms: 3, lots: 10, entries: 50 });
});

it.each([
  ["firearm", "firearms", ({ services }) => saveFirearm(services)],
  ["lot", "lots", ({ services }) => saveAmmoLot(services)],
  ["session", "entries", ({ logRounds }) => logRounds(1)],
  [
    "maintenance event",
    "entries",
    ({ services, firearm }) => saveEvent(services, { firearmId: firearm.id }),
  ],
])("refuses one more %s", async (_name, expectedLimit, createRecord) => {
  const log = await createFullLog();

  await expect(createRecord(log)).rejects.toMatchObject({ limit: expectedLimit });

  expect(await log.services.limits.loadUsage()).toEqual({ firearms: 3, lots: 10, entries: 50 });
});

it("counts neither a deleted firearm nor its maintenance", async () => {
  const { services, firearm } = await createFullLog();

  await services.firearms.deleteFirearm(firearm.id);

  expect(await services.limits.loadUsage()).toEqual({ firearms: 2, lots: 10, entries: 30 });
});

it("keeps a record beyond the limit editable after Pro lapses", async () => {
  const { services } = await createFullLog();
  await services.entitlement.buyPro();
  const fourthFirearm = await saveFirearm(services);
  services.adapters.billing.setState("lapsed");
  await services.entitlement.refreshEntitlement();

  await saveFirearm(services, { ...fourthFirearm, nickname: "Carry" });

  expect((await services.firearms.loadFirearmForm(fourthFirearm.id)).firearm.nickname).toBe(
    "Carry",
  );
});

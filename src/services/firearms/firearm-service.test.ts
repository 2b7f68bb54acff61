import { createStockedLog } from "../../../test/support/stocked-log";
import {
  createTestServices,
  getTotalRounds,
  saveEvent,
  saveFirearm,
  saveSession,
  selectRows,
  toTimestamp,
} from "../../../test/support/test-services";

it("adds session rounds to the starting count", async () => {
  const { services, firearm, logRounds } = await createStockedLog();
  await logRounds(150);

  await saveFirearm(services, { ...firearm, startingRounds: 1_000 });

  expect(await getTotalRounds(services, firearm)).toBe(1_150);
});

it("shows only the firearm's own lines in its practice history", async () => {
  const { services, firearm } = await createStockedLog();
  const otherFirearm = await saveFirearm(services, { model: "17" });
  await saveSession(services, {
    lines: [
      { firearmId: firearm.id, rounds: 30 },
      { firearmId: otherFirearm.id, rounds: 70 },
    ],
  });

  const { sessions } = await services.firearms.loadFirearmDetail(firearm.id, 10);

  expect(sessions).toMatchObject([{ lines: [{ rounds: 30 }] }]);
});

it("clears the serial and notes of a deleted firearm", async () => {
  const services = await createTestServices();
  const firearm = await saveFirearm(services, { serial: "ABC123", notes: "In the safe" });

  await services.firearms.deleteFirearm(firearm.id);

  expect(await selectRows(services, "SELECT serial, notes FROM firearms")).toEqual([
    { serial: null, notes: "" },
  ]);
});

it("raises updatedAt when the clock has gone backwards", async () => {
  const { services, firearm } = await createStockedLog();
  const { updatedAt } = (await services.firearms.loadFirearmForm(firearm.id)).firearm;
  services.adapters.clock.setTime(toTimestamp("2026-10-15T11:00"));

  await saveFirearm(services, { ...firearm, nickname: "Carry" });

  expect((await services.firearms.loadFirearmForm(firearm.id)).firearm.updatedAt).toBe(
    updatedAt + 1,
  );
});

it("clears the maintenance notes of a deleted firearm", async () => {
  const { services, firearm } = await createStockedLog();
  await saveEvent(services, { firearmId: firearm.id, notes: "Returned under serial ABC123" });

  await services.firearms.deleteFirearm(firearm.id);

  expect(await selectRows(services, "SELECT notes FROM maintenanceEvents")).toEqual([
    { notes: "" },
  ]);
});

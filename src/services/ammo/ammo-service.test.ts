import { createStockedLog } from "../../../test/support/stocked-log";
import {
  createTestServices,
  getAdjustmentLog,
  saveAmmoLot,
} from "../../../test/support/test-services";

it("totals lots by caliber, whatever the spelling", async () => {
  const services = await createTestServices();
  for (const caliber of [
    "9mm",
    "9 x 19 MM",
    "9mm Luger",
    "9x18 Makarov",
    ".25 ACP",
    "45 ACP",
    ".45 Auto",
  ]) {
    await saveAmmoLot(services, { caliber, quantity: 50 });
  }

  const { groups } = await services.ammo.loadAmmoList();

  expect(groups.map((group) => [group.caliber, group.quantityOnHand])).toEqual([
    [".25 ACP", 50],
    [".45 ACP", 100],
    ["9mm Luger", 150],
    ["9mm Makarov", 50],
  ]);
});

it("lists an emptied lot as depleted", async () => {
  const { services, lot, logRounds } = await createStockedLog({ quantity: 100 });

  await logRounds(100);

  expect(await services.ammo.loadAmmoList()).toMatchObject({
    groups: [],
    depletedLots: [{ id: lot.id }],
  });
});

it("corrects the first receipt in place", async () => {
  const { services, lot } = await createStockedLog({ quantity: 5_000 });

  await saveAmmoLot(services, { ...lot, quantity: 500 });

  expect(await getAdjustmentLog(services, lot)).toEqual([["received", 500]]);
});

it("refuses a first receipt smaller than the rounds fired", async () => {
  const { services, lot, logRounds } = await createStockedLog({ quantity: 500 });
  await logRounds(150);

  await expect(saveAmmoLot(services, { ...lot, quantity: 149 })).rejects.toMatchObject({
    field: "quantity",
  });
});

it("leaves a deleted lot out of the rounds on hand", async () => {
  const { services, lot } = await createStockedLog({ quantity: 500 });
  await saveAmmoLot(services, { quantity: 40 });

  await services.ammo.deleteAmmoLot(lot.id);

  expect((await services.home.loadHome()).roundsOnHand).toBe(40);
});

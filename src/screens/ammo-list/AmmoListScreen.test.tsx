import { expectLabel, expectText, openTab, renderApp } from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { saveAmmoLot } from "../../../test/support/test-services";

const openAmmoList = async (services) => {
  await renderApp(services.adapters);
  await openTab("Ammo");
};

it("totals the spellings of one caliber together", async () => {
  const { services } = await createStockedLog();
  await saveAmmoLot(services, { caliber: "9 x 19 MM", quantity: 250 });

  await openAmmoList(services);

  await expectText("750 rounds");
});

it("lists an emptied lot under Depleted", async () => {
  const { services, logRounds } = await createStockedLog();
  await logRounds(500);

  await openAmmoList(services);

  await expectText("Depleted");
});

it("says when the stock value leaves out a lot", async () => {
  const { services } = await createStockedLog({ totalCost: 12_500 });
  await saveAmmoLot(services, { brand: "CCI" });

  await openAmmoList(services);

  await expectLabel("Stock value: $125.00");
  await expectText("Leaves out lots without a price.");
});

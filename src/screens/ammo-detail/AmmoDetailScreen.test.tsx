import {
  expectLabel,
  expectText,
  openAmmoDetail,
  openTab,
  press,
} from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { createSyncedPhones } from "../../../test/support/synced-phones";

it("estimates how long the lot lasts", async () => {
  const { services, logRounds } = await createStockedLog();
  await logRounds(250);

  await openAmmoDetail(services.adapters);

  await expectText("Lasts about 3 months at the pace of your last 90 days.");
});

it("logs the rounds that a deleted session returned", async () => {
  const { services, logRounds } = await createStockedLog();
  await services.sessions.deleteSession((await logRounds(150)).id);
  await openAmmoDetail(services.adapters);

  await openTab("Adjustments");

  await expectLabel(/^Session deleted, .*\+150 rounds/);
});

it("shows the shortfall after two phones fired the same rounds", async () => {
  const { first, second, logRounds, syncBoth } = await createSyncedPhones({ quantity: 100 });
  await logRounds(first, 80);
  await logRounds(second, 80);
  await syncBoth();

  await openAmmoDetail(first.adapters);

  await expectText("60 rounds short");
});

it("returns to the list without the lot after it is deleted", async () => {
  await openAmmoDetail((await createStockedLog()).services.adapters);
  await press("Delete lot");

  await press("Delete");

  await expectText("No ammunition on hand");
});

it("keeps the lot when its deletion is cancelled", async () => {
  await openAmmoDetail((await createStockedLog()).services.adapters);
  await press("Delete lot");

  await press("Cancel");

  await expectLabel("On hand: 500");
});

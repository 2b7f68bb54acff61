import {
  expectLabel,
  expectText,
  fill,
  openAmmoDetail,
  openTab,
  pickDate,
  press,
} from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { saveRecount } from "../../../test/support/test-services";

const openFirstReceipt = async (services) => {
  await openAmmoDetail(services.adapters);
  await openTab("Adjustments");
  await press(/^Received, /);
};

it("adds a receipt to the lot", async () => {
  await openAmmoDetail((await createStockedLog()).services.adapters);
  await press("Receive more");
  await fill("Quantity", "250");

  await press("Save receipt");

  await expectLabel("On hand: 750");
});

it("previews a recount", async () => {
  await openAmmoDetail((await createStockedLog()).services.adapters);
  await press("Recount");

  await fill("Rounds counted", "480");

  await expectText("On hand 500 → 480");
});

it("sets the quantity on hand to the rounds counted", async () => {
  await openAmmoDetail((await createStockedLog()).services.adapters);
  await press("Recount");
  await fill("Rounds counted", "480");

  await press("Save recount");

  await expectLabel("On hand: 480");
});

it("corrects a mistyped receipt", async () => {
  await openFirstReceipt((await createStockedLog({ quantity: 5_000 })).services);
  await fill("Quantity", "500");

  await press("Save receipt");

  await expectLabel("On hand: 500");
});

it("explains why a receipt whose rounds were fired cannot be deleted", async () => {
  const { services, logRounds } = await createStockedLog();
  await logRounds(150);
  await openFirstReceipt(services);
  await press("Delete receipt");

  await press("Delete");

  await expectText("That would leave this lot 150 rounds short of what was taken from it");
});

it("says that a later recount includes a back-dated receipt", async () => {
  const { services, lot } = await createStockedLog();
  await saveRecount(services, lot.id, { quantity: 750 });
  await openAmmoDetail(services.adapters);
  await press("Receive more");

  await pickDate(/^Date received/, "2026-10-01");

  await expectText("Your recount on Oct 15, 2026 already includes these rounds.");
});

it("says that deleting a recounted receipt leaves the stock alone", async () => {
  const { services, lot } = await createStockedLog();
  await saveRecount(services, lot.id, { quantity: 480 });
  await openFirstReceipt(services);

  await press("Delete receipt");

  await expectText(/so the rounds on hand stay as they are/);
});

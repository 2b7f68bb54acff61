import { expectText, openFirearmDetail, press } from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";

beforeEach(async () => {
  await openFirearmDetail((await createStockedLog()).services.adapters);
  await press("Sold, lost or stolen");
  await press("Stolen", "radio");
  await press("Save status");
});

it("shows the status and its date on Firearm Detail", async () => {
  await expectText("Stolen Oct 15, 2026");
});

it("moves the firearm to its own section", async () => {
  await press("Back");

  await expectText("No longer owned");
});

it("offers logging again after the firearm is brought back", async () => {
  await press("Bring back");

  await expectText("Log maintenance");
});

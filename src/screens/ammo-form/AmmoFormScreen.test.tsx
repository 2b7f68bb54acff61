import { screen } from "@testing-library/react-native";

import {
  expectLabel,
  expectText,
  fill,
  openAmmoDetail,
  openTab,
  press,
  renderApp,
} from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { saveFirearm } from "../../../test/support/test-services";

const openNewLotForm = async (services) => {
  await renderApp(services.adapters);
  await openTab("Ammo");
  await press("Add ammunition");
};

it("preselects the caliber of the only firearm", async () => {
  await openNewLotForm((await createStockedLog()).services);

  await expectLabel("Caliber: 9mm Luger");
});

it("offers the calibers of several firearms as chips", async () => {
  const { services } = await createStockedLog();
  await saveFirearm(services, { caliber: ".45 ACP" });
  await openNewLotForm(services);

  await press(".45 ACP");

  await expectLabel("Caliber: .45 ACP");
});

it("offers a brand that was used before", async () => {
  await openNewLotForm((await createStockedLog()).services);

  await press("Federal");

  expect(screen.getByLabelText("Brand")).toHaveDisplayValue("Federal");
});

it("multiplies boxes by rounds per box", async () => {
  await openNewLotForm((await createStockedLog()).services);
  await press("Count by boxes");
  await fill("Boxes", "6");
  await fill("Rounds per box", "20");

  await press("Use 120");

  expect(await screen.findByLabelText("Quantity")).toHaveDisplayValue("120");
});

it("saves a quantity that is typed with a thousands separator", async () => {
  await openNewLotForm((await createStockedLog()).services);
  await fill("Brand", "CCI");
  await fill("Quantity", "1,000");

  await press("Save ammunition");

  await expectLabel("On hand: 1,000");
});

it("refuses a first quantity below the rounds already fired", async () => {
  const { services, logRounds } = await createStockedLog();
  await logRounds(150);
  await openAmmoDetail(services.adapters);
  await press("Edit");
  await fill("Quantity first received", "100");

  await press("Save ammunition");

  await expectText("That would leave this lot 50 rounds short of what was taken from it");
});

import { screen } from "@testing-library/react-native";

import { expectText, fill, openFirearmDetail, press } from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";

beforeEach(async () => {
  await openFirearmDetail((await createStockedLog()).services.adapters);
  await press("Add reminder");
});

it("saves a suggested schedule", async () => {
  await press("Replace recoil spring", "radio");

  await press("Save reminder");

  await expectText("0 of 3,000 rounds · 3,000 left");
});

it("requires an interval for a custom schedule", async () => {
  await fill("Title", "Check optic battery");

  await press("Save reminder");

  await expectText("Enter rounds, days or both");
});

it("keeps a custom schedule while a suggestion is selected", async () => {
  await fill("Title", "Check optic battery");
  await press("Replace recoil spring", "radio");

  await press("Custom schedule", "radio");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Check optic battery");
});

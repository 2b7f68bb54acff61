import { screen } from "@testing-library/react-native";

import {
  expectLabel,
  expectNoText,
  expectText,
  openFirearmDetail,
  openTab,
  press,
} from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { saveEvent, saveFirearm } from "../../../test/support/test-services";

it("masks the serial until it is revealed", async () => {
  const { services, firearm } = await createStockedLog();
  await saveFirearm(services, { ...firearm, serial: "BKXY482" });
  await openFirearmDetail(services.adapters);
  await expectText("••••482");

  await press("Show serial");

  await expectText("BKXY482");
});

it("loads older sessions on request", async () => {
  const { services, logRounds } = await createStockedLog();
  for (let index = 0; index < 9; index += 1) {
    await logRounds(10, { location: `Range ${index}` });
  }
  await openFirearmDetail(services.adapters);
  await expectText("Range 1");
  expectNoText("Range 0");

  await press("Show older");

  await expectText("Range 0");
});

it("marks the firearm's session lines after it is deleted", async () => {
  const { services, logRounds } = await createStockedLog();
  await logRounds(150);
  await openFirearmDetail(services.adapters);

  await press("Delete firearm");
  await press("Delete");

  await openTab("Sessions");
  await expectLabel("Range session, Oct 15, 2026, Deleted firearm, 150 rounds");
});

it("explains an empty history in a readable colour", async () => {
  await openFirearmDetail((await createStockedLog()).services.adapters);

  expect(await screen.findByText(/^No sessions yet/)).toHaveStyle({ color: "#7fb58d" });
});

it("adds only the suggestions that are ticked", async () => {
  await openFirearmDetail((await createStockedLog()).services.adapters);
  await press("Review suggestions");
  await press("Replace recoil spring", "checkbox");

  await press("Add 3 reminders");

  await expectText("Replace recoil spring");
  expectNoText("Replace firing pin spring");
});

it("shows the round count at each maintenance event", async () => {
  const { services, firearm, logRounds } = await createStockedLog();
  await logRounds(120);
  await saveEvent(services, { firearmId: firearm.id });
  await logRounds(30);
  await openFirearmDetail(services.adapters);

  await openTab("Maintenance");

  await expectLabel(/^Cleaning, .*120/);
});

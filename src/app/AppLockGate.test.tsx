import { screen } from "@testing-library/react-native";

import {
  expectLabel,
  expectNoText,
  expectText,
  fill,
  leaveAppFor,
  press,
  renderApp,
  setAppState,
} from "../../test/support/app-driver";
import { createStockedLog } from "../../test/support/stocked-log";

const createLockedLog = async () => {
  const { services, firearm } = await createStockedLog();
  await services.settings.updateSettings({ isAppLockOn: true });
  return { adapters: services.adapters, firearm };
};

const renderUnlockedApp = async () => {
  const { adapters } = await createLockedLog();
  await renderApp(adapters);
  await expectLabel("Rounds on hand: 500");
  adapters.authentication.setOutcome("failure");
  return adapters;
};

it("shows nothing at launch, not even for a tapped notification", async () => {
  const { adapters, firearm } = await createLockedLog();
  adapters.authentication.setOutcome("failure");
  adapters.notifications.simulateTap(firearm.id);

  await renderApp(adapters);

  await screen.findByText("Glock 19", { includeHiddenElements: true });
  await expectText("Your log is locked.");
  expectNoText("Glock 19");
});

it("stays open after 59 seconds in the background", async () => {
  await leaveAppFor(await renderUnlockedApp(), 59_000);

  await expectLabel("Rounds on hand: 500");
});

it("locks after 60 seconds in the background", async () => {
  await leaveAppFor(await renderUnlockedApp(), 60_000);

  await expectText("Your log is locked.");
});

it("locks when the clock was set back", async () => {
  await leaveAppFor(await renderUnlockedApp(), -3_600_000);

  await expectText("Your log is locked.");
});

it("covers the log in the app switcher", async () => {
  await renderUnlockedApp();

  await setAppState("inactive");

  expectNoText("500");
});

it("hides an open sheet", async () => {
  const adapters = await renderUnlockedApp();
  await press("Log session");
  await press(/^Ammunition/);

  await leaveAppFor(adapters, 60_000);

  expectNoText("Federal");
});

it("keeps a half-filled form", async () => {
  const adapters = await renderUnlockedApp();
  await press("Log session");
  await fill("Rounds", "75");
  await leaveAppFor(adapters, 60_000);
  adapters.authentication.setOutcome("success");

  await press("Unlock");

  expect(await screen.findByLabelText("Rounds")).toHaveDisplayValue("75");
});

it("opens after the phone's passcode was removed", async () => {
  const { adapters } = await createLockedLog();
  adapters.authentication.setOutcome("noPasscode");

  await renderApp(adapters);

  await expectLabel("Rounds on hand: 500");
});

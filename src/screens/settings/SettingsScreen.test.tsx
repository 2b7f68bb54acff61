import { screen } from "@testing-library/react-native";

import { expectText, fill, press, renderApp } from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";

let adapters;

beforeEach(async () => {
  adapters = (await createStockedLog()).services.adapters;
  adapters.notifications.setPermission("denied");
  await renderApp(adapters);
  await press("Settings");
});

it("turns the app lock on after authentication", async () => {
  await press("App lock", "switch");

  expect(screen.getByRole("switch", { name: "App lock" })).toBeChecked();
});

it("leaves the app lock off when authentication fails", async () => {
  adapters.authentication.setOutcome("failure");

  await press("App lock", "switch");

  expect(screen.getByRole("switch", { name: "App lock" })).not.toBeChecked();
});

it("explains that the app lock needs a passcode", async () => {
  adapters.authentication.setOutcome("noPasscode");

  await press("App lock", "switch");

  await expectText("This phone has no passcode");
});

it("opens system settings from the notification banner", async () => {
  await press("Open system settings");

  expect(adapters.systemSettings.getOpenCount()).toBe(1);
});

it("does not delete all data before DELETE is typed", async () => {
  await press("Delete all data");

  await fill("Type DELETE to confirm", "DEL");

  expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
});

it("returns to an empty Home after deleting all data", async () => {
  await press("Delete all data");
  await fill("Type DELETE to confirm", "DELETE");

  await press("Delete everything");

  await expectText("Add your first firearm");
});

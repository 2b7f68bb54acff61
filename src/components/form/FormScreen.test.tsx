import { AccessibilityInfo } from "react-native";

import { expectText, fill, press, renderApp } from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";

const openSessionForm = async () => {
  const { services } = await createStockedLog();
  await renderApp(services.adapters);
  await press("Log session");
  return services.adapters;
};

it("announces a field error", async () => {
  await openSessionForm();

  await press("Save session");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Enter the rounds");
});

it("announces the result of a save", async () => {
  await openSessionForm();
  await fill("Rounds", "150");

  await press("Save session");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("150 rounds logged.");
});

it("cannot be left while its save is running", async () => {
  const { database } = await openSessionForm();
  database.interceptNext("INSERT INTO sessions", () => new Promise(() => {}));
  await fill("Rounds", "150");
  await press("Save session");

  await press("Back");

  await expectText("Saving…");
});

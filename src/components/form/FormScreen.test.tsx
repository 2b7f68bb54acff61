import { AccessibilityInfo } from "react-native";

import { expectText, fill, openSessionForm, press } from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";

let adapters;

beforeEach(async () => {
  ({ adapters } = (await createStockedLog()).services);
  await openSessionForm(adapters);
});

it("announces a field error", async () => {
  await press("Save session");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Enter the rounds");
});

it("announces the result of a save", async () => {
  await fill("Rounds", "150");

  await press("Save session");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("150 rounds logged.");
});

it("cannot be left while its save is running", async () => {
  adapters.database.interceptNext("INSERT INTO sessions", () => new Promise(() => {}));
  await fill("Rounds", "150");
  await press("Save session");

  await press("Back");

  await expectText("Saving…");
});

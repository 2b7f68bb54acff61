import { act } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";

import {
  expectNoText,
  expectText,
  fill,
  leaveAppFor,
  openSessionForm,
  press,
} from "../../test/support/app-driver";
import { createStockedLog } from "../../test/support/stocked-log";

const pressSystemBack = () => act(() => DeviceEventEmitter.emit("hardwareBackPress"));

it("closes a sheet and keeps the screen beneath it", async () => {
  await openSessionForm((await createStockedLog()).services.adapters);
  await press(/^Ammunition/);

  await pressSystemBack();

  expectNoText("No tracked lot");
  await expectText("Save session");
});

it("asks before discarding a changed form", async () => {
  await openSessionForm((await createStockedLog()).services.adapters);
  await fill("Rounds", "75");

  await pressSystemBack();

  await expectText("Discard changes?");
});

it("leaves the app instead of navigating while it is locked", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();
  const { settings, adapters } = (await createStockedLog()).services;
  await settings.updateSettings({ isAppLockOn: true });
  await openSessionForm(adapters);
  adapters.authentication.setOutcome("failure");
  await leaveAppFor(adapters, 60_000);

  await pressSystemBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

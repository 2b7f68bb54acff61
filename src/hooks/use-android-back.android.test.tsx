import { act } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";

import {
  expectNoText,
  expectText,
  fill,
  press,
  renderApp,
  setAppState,
} from "../../test/support/app-driver";
import { createStockedLog } from "../../test/support/stocked-log";

const pressSystemBack = () => act(() => DeviceEventEmitter.emit("hardwareBackPress"));

const openSessionForm = async (settings = {}) => {
  const { services } = await createStockedLog();
  await services.settings.updateSettings(settings);
  await renderApp(services.adapters);
  await press("Log session");
  return services.adapters;
};

it("closes a sheet and keeps the screen beneath it", async () => {
  await openSessionForm();
  await press(/^Ammunition/);

  await pressSystemBack();

  expectNoText("No tracked lot");
  await expectText("Save session");
});

it("asks before discarding a changed form", async () => {
  await openSessionForm();
  await fill("Rounds", "75");

  await pressSystemBack();

  await expectText("Discard changes?");
});

it("leaves the app instead of navigating while it is locked", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();
  const { authentication, clock } = await openSessionForm({ isAppLockOn: true });
  authentication.setOutcome("failure");
  await setAppState("background");
  clock.advanceBy(60_000);
  await setAppState("active");

  await pressSystemBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

import { expectText, fill, press, renderApp } from "../support/app-driver";
import { createStockedLog } from "../support/stocked-log";

it("acceptance check 10: a denied camera is explained, and the session still saves", async () => {
  const { adapters } = (await createStockedLog()).services;
  adapters.cameraPermission.setPermission("denied");
  await renderApp(adapters);
  await press("Log session");
  await fill("Rounds", "50");

  await press("Add photo");
  await expectText(/needs the camera/);
  await press("Open Settings");
  await press("Save session");

  expect(adapters.systemSettings.getOpenCount()).toBe(1);
  await expectText("50 rounds logged.");
});

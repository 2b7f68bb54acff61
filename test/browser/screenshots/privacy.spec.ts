import { test } from "../support/app-driver";

test("photos", async ({ app, capture, page }) => {
  await app.launch({ log: "demo" });
  await app.press(/^Oak Ridge/);
  await app.press("Photo 1 of 2");
  await capture("photo-viewer");
  await page.getByTestId("photo-viewport").dblclick();
  await capture("photo-viewer-zoomed");
  await app.press("Back");

  await app.press("Edit");
  await app.callStandIn("cameraPermission", "setPermission", "denied");
  await app.press("Add photo");
  await capture("camera-denied");
  await app.press("Not now");
  await app.callStandIn("cameraPermission", "setPermission", "granted");
  await app.press("Add photo");
  await app.getControl("button", "Take photo").click({ trial: true });
  await capture("camera");
  await app.press("Turn torch on");
  await capture("camera-torch");
  await app.press("Take photo");
  await capture("camera-review");
  await app.press("Use photo");
  await app.scrollTo("Add photo");
  await capture("session-form-photos");
  await app.press("Save session");
  await app.expectText("Targets");
  await app.press("Photo 3 of 3");
  await capture("photo-viewer-camera");

  const [firstPath] = await app.callStandIn("files", "listFiles", "photos");
  await app.callStandIn("files", "deleteFile", firstPath);
  await app.press("Next photo");
  await capture("photo-missing");
});

test("settings and lock", async ({ app, capture, page }) => {
  await app.launch();
  await app.press("Settings");
  await capture("settings");
  await app.press(/^Currency/);
  await capture("currency-sheet");
  await app.fill("Search", "doubloon");
  await capture("sheet-no-results");
  await app.press("Close");
  await app.press(/^Privacy/);
  await capture("privacy");
  await app.press("Back");
  await app.press(/^Licenses/);
  await capture("licenses");
  await app.press(/^VT323/);
  await capture("license-sheet");
  await app.press("Close");
  await app.callStandIn("notifications", "setPermission", "denied");
  await app.callStandIn("authentication", "setOutcome", "noPasscode");
  await app.setVisibility("visible");
  await app.press("Back");
  await app.press("App lock", "switch");
  await app.scrollTo("App lock");
  await capture("settings-warnings");
  await app.callStandIn("authentication", "setOutcome", "success");
  await app.press("App lock", "switch");
  await app.expectText("App lock is on.");

  await app.callStandIn("authentication", "setOutcome", "failure");
  await app.setVisibility("hidden");
  await page.evaluate(() => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + 60_000;
  });
  await app.setVisibility("visible");
  await capture("locked");
  await app.callStandIn("authentication", "setOutcome", "success");
  await app.press("Unlock");

  await app.press("Delete all data");
  await app.fill("Type DELETE to confirm", "DELETE");
  await capture("delete-all-dialog");
  await app.press("Delete everything");
  await app.expectText("All data deleted.");
});

test("a camera that does not start", async ({ app, capture, page }) => {
  await app.launch({ log: "demo" });
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error("The camera is in use"));
  });
  await app.press("Repeat last");
  await app.press("Add photo");
  await app.expectText("The camera didn't start");
  await capture("camera-failed");
});

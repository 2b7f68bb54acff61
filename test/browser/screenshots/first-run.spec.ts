import { createAppDriver, test } from "../support/app-driver";

test("empty states", async ({ app, capture }) => {
  await app.launch();
  await capture("home-empty");
  await app.press("I already have a log");
  await capture("existing-log-sheet");
  await app.press("Close");
  for (const tab of ["Firearms", "Ammo", "Sessions"]) {
    await app.openTab(tab);
    await capture(`${tab.toLowerCase()}-empty`);
  }
  await app.press("Log session");
  await capture("session-form-no-firearms");
});

test("first firearm", async ({ app, capture }) => {
  await app.launch();
  await app.press("Add firearm");
  await capture("firearm-form-empty");
  await app.press("Save firearm");
  await capture("firearm-form-errors");
  await app.fill("Make", "mossberg 500");
  await app.press(/^Mossberg 500, /);
  await capture("firearm-form-calibers");
  await app.fill("Make", "glock 19");
  await capture("firearm-form-suggestions");
  await app.press(/^Glock 19, /);
  await app.press(/^Caliber/);
  await capture("caliber-sheet");
  await app.fill("Search", "9x25 Dillon");
  await capture("caliber-sheet-free-text");
  await app.press("Close");
  await app.press("Back");
  await capture("discard-dialog");
  await app.press("Keep editing");
  await app.press("Save firearm");
  await capture("firearm-detail-new");
  await app.press("Back");
  await capture("home-first-firearm");
  await app.press("Add ammunition");
  await app.fill("Brand", "Federal");
  await app.fill("Quantity", "500");
  await app.press("Save ammunition");
  await app.expectText(/^Not used yet/);
  await capture("ammo-detail-new");
});

test("failures", async ({ app, capture }) => {
  await app.launch({ failingSql: "CREATE TABLE" });
  await capture("startup-error");
  await app.press("Retry");
  await app.expectText("Add your first firearm");
  await app.callStandIn("database", "failNext", "WITH lots");
  await app.openTab("Ammo");
  await capture("load-error");
  await app.page.evaluate(() =>
    globalThis.standIns.database.interceptNext("FROM firearms", () => new Promise(() => {})),
  );
  await app.openTab("Firearms");
  await capture("loading");
});

// The `app` fixture would fail on the error that React logs.
test("a screen that fails to render", async ({ capture, page }) => {
  const app = createAppDriver(page);
  await app.launch({ log: "demo" });
  await app.expectLabel("Rounds on hand: 3,000");
  await page.evaluate(() => {
    Intl.NumberFormat = undefined;
  });
  await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none !important }" });
  await app.openTab("Ammo");
  await app.expectText("Something went wrong");
  await capture("render-error");
});

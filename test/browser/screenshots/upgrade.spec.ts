import { test } from "../support/app-driver";

test("upgrade", async ({ app, capture }) => {
  await app.launch({ log: "demo", store: "lapsed" });
  await app.openTab("Firearms");
  await app.press("Add firearm");
  await capture("upgrade");
  await app.press("Restore purchase");
  await capture("upgrade-nothing-to-restore");
  for (const state of ["cancelled", "pending", "failed", "unavailable", "subscribed"]) {
    await app.callStandIn("billing", "setState", state);
    await app.press(/^Buy Pro/);
    await capture(`upgrade-${state}`);
  }
  await app.press("Settings");
  await capture("settings-pro");
});

test("upgrade without a store", async ({ app, capture }) => {
  await app.launch({ store: "unavailable" });
  await app.press("Settings");
  await app.press("Upgrade");
  await capture("upgrade-no-price");
});

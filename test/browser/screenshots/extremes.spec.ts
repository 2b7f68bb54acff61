import { test } from "../support/app-driver";

test("long text", async ({ app, capture }) => {
  await app.launch({ log: "long-text" });
  await capture("long-home");
  await app.press("Repeat last");
  await app.scrollTo("Firearms and rounds");
  await capture("long-session-form");
  await app.press("Back");

  const recordNamesByTab = { Firearms: /^Grandfather/, Ammo: /^Norma/, Sessions: /^Northern/ };
  for (const [tab, recordName] of Object.entries(recordNamesByTab)) {
    await app.openTab(tab);
    await capture(`long-${tab.toLowerCase()}`);
    await app.press(recordName);
    await capture(`long-${tab.toLowerCase()}-detail`);
    await app.press("Back");
  }
});

test("a large log", async ({ app, capture }) => {
  await app.launch({ log: "large" });
  await app.expectText("Keep a copy of your log");
  await capture("large-home");
  await app.press(/^Show all/);
  await app.getControl("button", /^Log .* for /).waitFor();
  await capture("due-list");
  await app.press("Back");
  for (const tab of ["Firearms", "Ammo", "Sessions"]) {
    await app.openTab(tab);
    await app.getControl("button", /rounds/i).click({ trial: true });
    await capture(`large-${tab.toLowerCase()}`);
  }
});

import { test } from "../support/app-driver";

test("a sold firearm", async ({ app, capture }) => {
  await app.launch({ log: "demo" });
  await app.openTab("Firearms");
  await app.press(/^Mossberg/);
  await app.press("Sold, lost or stolen");
  await app.fill("Notes", "To a club member, through Hill Sporting Goods.");
  await capture("disposition-form");
  await app.press("Save status");
  await app.scrollTo("Bring back");
  await capture("firearm-detail-sold");
  await app.press("Back");
  await app.scrollTo("No longer owned");
  await capture("firearms-sold");
});

test("repeating a session with a sold firearm", async ({ app, capture }) => {
  await app.launch({ log: "demo" });
  await app.press(/^Oak Ridge/);
  await app.press(/^Match rifle/);
  await app.press("Sold, lost or stolen");
  await app.press("Save status");
  await app.expectText("Bring back");
  await app.press("Back");
  await app.press("Repeat this session");
  await capture("session-form-sold-firearm");
});

test("two firearms of one name", async ({ app, capture }) => {
  await app.launch({ log: "demo" });
  await app.openTab("Firearms");
  await app.press("Add firearm");
  await app.fill("Make", "glock 19");
  await app.press(/^Glock 19 Gen 5, /);
  await app.fill("Serial", "DEMO0917");
  await app.press("Save firearm");
  await app.expectLabel("Total rounds: 0");
  await app.press("Back");
  await capture("firearms-same-name");
});

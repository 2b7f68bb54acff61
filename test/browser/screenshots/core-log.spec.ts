import { test } from "../support/app-driver";

test.beforeEach(({ app, capture: _capture }) => app.launch({ log: "demo" }));

test("firearms", async ({ app, capture }) => {
  await capture("home");
  await app.openTab("Firearms");
  await capture("firearms");
  await app.fill("Search", "beretta");
  await capture("firearms-no-results");
  await app.press("Show all");
  await app.press(/^Glock 19/);
  await capture("firearm-detail");
  await app.scrollTo("Delete firearm");
  await capture("firearm-detail-end");
  await app.press("Delete firearm");
  await capture("firearm-delete-dialog");
  await app.press("Cancel");
  await app.press("Edit");
  await app.scrollTo("Also fires");
  await capture("firearm-form-optional");
  await app.press(/^Acquired/);
  await capture("date-sheet");
  await app.press("Close");
  await app.scrollTo("Current value");
  await capture("firearm-form-insurance");
});

test("ammunition", async ({ app, capture }) => {
  await app.openTab("Ammo");
  await capture("ammo");
  await app.scrollTo("Depleted");
  await capture("ammo-depleted");
  await app.press(/^Federal/);
  await capture("ammo-detail");
  await app.press("Receive more");
  await app.press("Count by boxes");
  await app.fill("Boxes", "10");
  await capture("boxes-dialog");
  await app.press("Use 500");
  await capture("receipt-form");
  await app.press("Save receipt");
  await app.press("Recount");
  await app.fill("Rounds counted", "1,130");
  await capture("recount-form");
  await app.press("Save recount");
  await app.openTab("Adjustments");
  await capture("ammo-detail-adjustments");
  await app.press(/^Received, /);
  await capture("receipt-form-recounted");
  await app.press("Delete receipt");
  await capture("receipt-delete-dialog");
  await app.press("Cancel");
  await app.press("Back");
  await app.press("Back");
  await app.press("Add ammunition");
  await capture("ammo-form");
  await app.fill("Quantity", "12.5");
  await app.press("Save ammunition");
  await capture("ammo-form-errors");
});

test("deleted records", async ({ app, capture }) => {
  await app.openTab("Sessions");
  await app.press(/^Pine Hill/);
  await app.press(/^Winchester/);
  await capture("ammo-detail-shotshell");
  await app.scrollTo("Delete lot");
  await capture("ammo-detail-end");
  await app.press("Delete lot");
  await capture("ammo-delete-dialog");
  await app.press("Delete");
  await app.press(/^Mossberg/);
  await app.press("Delete firearm");
  await app.press("Delete");
  await app.expectText("Deleted firearm");
  await capture("session-detail-deleted-lines");
});

test("a session that was deleted from a later screen", async ({ app, capture }) => {
  await app.press(/^Oak Ridge/);
  await app.press(/^Glock 19/);
  await app.press(/^Oak Ridge/);
  await app.press("Delete session");
  await app.press("Delete");
  await app.expectText("Session deleted.");
  await app.press("Back");
  await app.expectText("This record was deleted");
  await capture("record-deleted");
});

test("a session dated before its lot was received", async ({ app, capture }) => {
  await app.press("Repeat last");
  await app.pickDate(/^Date and time/, "2020-05-01 10:00");
  await app.scrollTo(/^You received this lot/);
  await capture("session-form-date-warning");
});

test("sessions", async ({ app, capture }) => {
  await app.openTab("Sessions");
  await capture("sessions");
  await app.press(/^Oak Ridge/);
  await capture("session-detail");
  await app.press("Delete session");
  await capture("session-delete-dialog");
  await app.press("Cancel");
  await app.press("Repeat this session");
  await capture("session-form");
  await app.press(/^Ammunition: PMC/);
  await app.press(/^Hornady/);
  await app.press("Save session");
  await capture("session-form-blocked");
  await app.press("Use no tracked lot");
  await app.press(/^Ammunition: Federal/);
  await capture("lot-sheet");
  await app.press("Close");
  await app.callStandIn("database", "failNext", "INSERT INTO sessions", "database or disk is full");
  await app.press("Save session");
  await capture("session-form-save-failed");
  await app.press("Save session");
  await app.expectText(/rounds logged/);
  await app.press("Back");
  await app.press("Log session");
  await capture("session-form-empty");
  await app.press(/^Firearm: /);
  await capture("firearm-sheet");
});

test("an edit that returns rounds to a recounted lot", async ({ app, capture }) => {
  await app.press(/^Oak Ridge/);
  await app.press(/^PMC/);
  await app.press("Recount");
  await app.fill("Rounds counted", "640");
  await app.press("Save recount");
  await app.expectText(/^Recount saved/);
  await app.press("Back");
  await app.press("Edit");
  await app.press(/^Ammunition: PMC/);
  await app.press(/^No tracked lot/);
  await app.scrollTo(/gets its rounds back/);
  await capture("session-form-recounted-lot");
});

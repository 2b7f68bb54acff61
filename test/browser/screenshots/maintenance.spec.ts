import { test } from "../support/app-driver";

test("maintenance and reminders", async ({ app, capture }) => {
  await app.launch({ log: "demo" });
  await app.press(/^Log Clean and lubricate/);
  await capture("maintenance-form");
  await app.press("Part replacement", "radio");
  await app.press("Save maintenance");
  await capture("maintenance-form-part");
  await app.fill("Part name", "Extractor");
  await app.scrollTo(/^This resets no reminder/);
  await capture("maintenance-form-other-part");
  await app.press("Cleaning", "radio");
  await app.press("Save maintenance");
  await app.press(/^Log Storage check/);
  await app.press("Save maintenance");
  await capture("home-nothing-due");

  await app.openTab("Firearms");
  await app.press(/^Glock 19/);
  await app.press(/^Replace recoil spring/);
  await capture("reminder-form-edit");
  await app.press("Active", "switch");
  await app.press("Save reminder");
  await app.openTab("Maintenance");
  await app.scrollTo("Inspection");
  await capture("firearm-detail-maintenance");
  await app.press(/^Inspection/);
  await app.scrollTo("Delete entry");
  await capture("maintenance-form-edit");
  await app.press("Back");
  await app.press("Back");

  await app.press(/^Ruger GP100/);
  await capture("firearm-detail-suggestions");
  await app.press("Review suggestions");
  await capture("suggestions-sheet");
  await app.press("Close");
  await app.press("Add reminder");
  await capture("reminder-form-empty");
  await app.press("Storage check", "radio");
  await capture("reminder-form");
});

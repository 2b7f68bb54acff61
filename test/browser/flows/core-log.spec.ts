import { test } from "../support/app-driver";

test("a logged session updates stock and round count, also after a reload", async ({ app }) => {
  await app.launch();
  await app.press("Add firearm");
  await app.fill("Make", "glock 19");
  await app.press(/^Glock 19, /);
  await app.press("Save firearm");
  await app.expectLabel("Total rounds: 0");
  await app.press("Back");

  await app.press("Add ammunition");
  await app.fill("Brand", "Federal");
  await app.fill("Quantity", "500");
  await app.press("Save ammunition");
  await app.expectLabel("On hand: 500");
  await app.press("Back");

  await app.press("Log session");
  await app.fill("Rounds", "150");
  await app.press("Save session");
  await app.expectLabel("Rounds on hand: 350");

  await app.reload();

  await app.expectLabel("Rounds on hand: 350");
  await app.openTab("Firearms");
  await app.press(/^Glock 19/);
  await app.expectLabel("Total rounds: 150");
});

test("a double tap on a sheet's button does not save the form beneath it", async ({ app }) => {
  await app.launch({ log: "demo" });
  await app.press(/^Log Clean and lubricate/);
  await app.press(/^Date/);

  await app.getControl("button", "Done").dblclick();

  await app.press("Back");
  await app.expectText("Overdue");
});

import { readFile } from "node:fs/promises";

import { test } from "../support/app-driver";

const openExport = async (app, launchOptions) => {
  await app.launch(launchOptions);
  await app.press("Settings");
  await app.press(/^Export,/);
};

// The preview downloads the report's HTML in place of a PDF.
const printReport = async (app, name) => {
  const download = app.page.waitForEvent("download");
  await app.press("Export PDF");
  const html = await readFile(await (await download).path(), "utf8");

  const reportPage = await app.page.context().newPage();
  await reportPage.setContent(html);
  await reportPage.pdf({ path: `screenshots/export-report-${name}.pdf` });
};

test("export scopes", async ({ app, capture }) => {
  await openExport(app, { log: "demo" });
  await capture("export-all");
  await app.press("CSV", "radio");
  await app.press("Dates", "radio");
  await capture("export-dates");
  await app.pickDate(/^Last day/, "2019-12-28");
  await app.scrollTo("The last day can't be before the first");
  await capture("export-dates-reversed");
  await app.pickDate(/^First day/, "2019-11-20");
  await app.scrollTo(/^Nothing was recorded/);
  await capture("export-dates-empty");
});

test("export of long text", async ({ app, capture }) => {
  await openExport(app, { log: "long-text" });
  await app.press("Firearm", "radio");
  await app.press("Include serial numbers", "checkbox");
  await capture("export-firearm");
});

test("export with a firearm photo", async ({ app, capture }) => {
  await app.launch({ log: "demo" });
  await app.openTab("Firearms");
  await app.press(/Glock 19/);
  for (const name of ["Edit", "Add photo", "Take photo", "Use photo", "Save firearm"]) {
    await app.press(name);
  }
  await app.getControl("button", "Edit").waitFor();
  await app.scrollTo("Photos");
  await capture("firearm-detail-photos");
  await openExport(app, { log: "demo" });
  await app.press("Include firearm photos", "checkbox");
  await capture("export-photos");
  await printReport(app, "photos");
});

test("export failure and progress", async ({ app, capture }) => {
  await openExport(app, { log: "large", failingSql: "ORDER BY lineIndex" });
  await app.press("Export PDF");
  await app.expectText(/^Couldn't export/);
  await capture("export-failed");
  await app.page.evaluate(() => {
    globalThis.standIns.documents.printToPdf = () => new Promise(() => undefined);
  });
  await app.press("Export PDF");
  await app.expectText("Laying out pages");
  await capture("export-progress");
});

test("export of an empty log", async ({ app, capture }) => {
  await app.launch();
  await app.press("Settings");

  await app.press(/^Export,/);
  await app.press(/^Buy Pro/);
  await app.press(/^Export,/);
  await capture("export-empty");
});

for (const log of ["demo", "long-text"]) {
  test(`printed report of the ${log} log`, async ({ app }) => {
    await openExport(app, { log });
    await app.press("Include serial numbers", "checkbox");
    await printReport(app, log);
  });
}

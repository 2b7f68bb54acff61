import { Buffer } from "node:buffer";

import { test } from "../support/app-driver";

const createFile = (name, lines) => ({
  name,
  mimeType: "text/csv",
  buffer: Buffer.from(lines.join("\n")),
});

const openImport = async (app, launchOptions) => {
  await app.launch(launchOptions);
  await app.press("Settings");
  await app.press(/^Import a spreadsheet/);
};

const chooseFile = async (app, file) => {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.press("Choose a CSV file");
  await (await fileChooser).setFiles(file);
};

test("firearms", async ({ app, capture }) => {
  await openImport(app);
  await capture("import-start");
  await chooseFile(app, createFile("guns.xlsx", ["PK"]));
  await capture("import-refused");
  await chooseFile(
    app,
    createFile("waffen.csv", ["Hersteller;Model;Kaliber;S/N", "Walther;PDP;9mm;DEMO1"]),
  );
  await capture("import-missing-columns");
  await app.openTab("Rows");
  await capture("import-no-rows");
  await app.openTab("Columns");
  await app.press("Hersteller: Not used");
  await capture("import-field-sheet");
  await app.press("Not used");
  await app.press("Choose another file");
  await app.press("Discard");
  await chooseFile(app, "test/fixtures/import/firearms.csv");
  await capture("import-preview");
  await app.scrollTo("S&W Model 686");
  await capture("import-preview-rows");
});

test("ammunition", async ({ app, capture }) => {
  await openImport(app);
  await chooseFile(app, "test/fixtures/import/ammunition.csv");
  await capture("import-date-question");
  await app.press("Apr 3, 2025", "radio");
  await capture("import-price-question");
  await app.press("Cost per box");
  await capture("import-lots");
  await app.openTab("Columns");
  await app.scrollTo("Rounds/box");
  await capture("import-columns");
  await app.press("Add 3 lots");
  await app.expectText("3 lots added.");
  await capture("import-done");
});

test("10,000 long rows", async ({ app, capture }) => {
  const lines = Array.from(
    { length: 10_000 },
    (_, index) =>
      `Great Northern Cartridge and Powder Company,Premium bonded match hollow point ${index},.300 Remington Short Action Ultra Magnum,1000000`,
  );
  const name = "Ammunition inventory of the county rifle and pistol club (final copy 2).csv";
  await openImport(app, { log: "demo" });
  await chooseFile(app, createFile(name, ["Brand,Product,Caliber,Rounds", ...lines]));
  await app.expectText("Add 10,000 lots");
  await capture("import-long");
  await app.press("Add 10,000 lots");
  await app.expectText(/^[1-9]\d?%$/);
  await capture("import-progress");
});

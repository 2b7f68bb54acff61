import {
  expectLabel,
  expectNoText,
  expectText,
  openSettingsRow,
  openTab,
  press,
} from "../../../test/support/app-driver";
import { createCsvFile, readImportFixture } from "../../../test/support/import-files";
import { createTestAdapters } from "../../../test/support/test-services";

const LOT_LINES = ["Brand,Caliber,Rounds", "PMC,9mm,50"];

const openFile = async (file) => {
  const adapters = createTestAdapters();
  adapters.documents.setFileToPick(file);
  await openSettingsRow(adapters, /^Import a spreadsheet/);
  await press("Choose a CSV file");
  return adapters;
};

it("adds the ticked rows and states the result", async () => {
  await openFile(readImportFixture("firearms.csv"));

  await press("Tikka T3x Lite", "checkbox");
  await press("Add 3 firearms");

  await expectText("3 firearms added. 3 rows skipped.");
  await expectLabel("Add firearm");
});

it("keeps the preview through an upgrade", async () => {
  await openFile(readImportFixture("firearms.csv"));
  await press("Add 4 firearms");
  await expectText("The free plan holds up to 3 firearms.");

  await press(/^Buy Pro/);
  await press("Add 4 firearms");

  await expectText("4 firearms added. 2 rows skipped.");
});

it("keeps the preview after a failed write", async () => {
  const { database } = await openFile(createCsvFile(LOT_LINES));
  database.failNext("INSERT INTO ammoLots");
  await press("Add 1 lot");
  await expectText(/Nothing was added/);

  await press("Add 1 lot");

  await expectText("1 lot added.");
});

it("names the unused columns", async () => {
  await openFile(readImportFixture("firearms.csv"));

  await expectText("Columns not used: Shelf");
});

it.each(["Rows", "Columns"])("masks serials under %s", async (tabName) => {
  await openFile(createCsvFile(["Make,Model,Caliber,Serial", "HK,P30,9mm,SECRET123"]));

  await openTab(tabName);

  await expectText(/••••123/);
  expectNoText(/SECRET/);
});

it("asks which date is meant", async () => {
  await openFile(readImportFixture("ammunition.csv"));

  await press("Apr 3, 2025", "radio");

  await expectText(/Jan 11, 2026/);
});

it("asks what a price covers", async () => {
  await openFile(createCsvFile(["Brand,Caliber,Qty,Price", "PMC,9mm,50,15"]));

  await press("Total cost");

  await expectText(/\$0\.30\seach/);
});

it("lets the owner map a column that was not recognized", async () => {
  await openFile(createCsvFile(["Hersteller,Caliber,Qty", "Geco,9mm,50"]));
  await expectText(/No column found for: Brand/);

  await press("Hersteller: Not used");
  await press("Brand");

  await expectText("Add 1 lot");
});

it("asks before discarding the owner's choices", async () => {
  await openFile(createCsvFile(LOT_LINES));
  await press("PMC", "checkbox");

  await press("Back");

  await expectText("Discard this import?");
});

it("explains why a file is refused", async () => {
  await openFile({ ...createCsvFile(LOT_LINES), name: "guns.xlsx" });

  await expectText(/This is a workbook/);
});

import { previewFile, previewLines, readImportFixture } from "../../../test/support/import-files";
import { createTestServices, saveAmmoLot, saveFirearm } from "../../../test/support/test-services";

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const listDuplicates = async (lines) =>
  (await previewLines(services, lines)).records.map(({ duplicate }) => duplicate);

it("previews a collection as a spreadsheet saves it", async () => {
  const preview = await previewFile(services, readImportFixture("firearms.csv"));

  expect(preview).toMatchObject({
    dateQuestion: null,
    records: [
      { input: { serial: "007-1184", startingRounds: 1625, notes: 'New grips, 4.9" barrel' } },
      { input: { caliber: ".357 Magnum", type: "revolver", acquiredOn: "2021-04-09" } },
      { input: { caliber: "6.5 Creedmoor", type: "rifle", purchasePrice: 87_500 } },
      { input: { caliber: "20 Gauge", type: "shotgun", acquiredOn: null } },
      { rowNumber: 8, duplicate: { source: "file", rowNumber: 4 } },
    ],
    problems: [{ rowNumber: 9, name: "Henry Golden Boy" }],
  });
});

it("names the required fields that have no column", async () => {
  const preview = await previewLines(services, ["Make,Serial", "Colt,A1"]);

  expect(preview).toMatchObject({ missingFields: ["model", "caliber"], records: [], problems: [] });
});

it.each(["Total,,50", "---,---,---", "Brand,Caliber,Rounds"])(
  "ignores the row %s",
  async (line) => {
    const preview = await previewLines(services, ["Brand,Caliber,Rounds", "PMC,9mm,50", line]);

    expect(preview).toMatchObject({ records: [{ rowNumber: 2 }], problems: [] });
  },
);

describe("ambiguous dates", () => {
  const lines = ["Make,Model,Caliber,Acquired", "Colt,Python,.357,4/9/2021"];

  it("asks instead of guessing", async () => {
    expect(await previewLines(services, lines)).toMatchObject({
      dateQuestion: { text: "4/9/2021" },
      records: [],
    });
  });

  it("follows the owner's answer", async () => {
    const { records } = await previewLines(services, lines, { dateOrder: "dayFirst" });

    expect(records[0].input.acquiredOn).toBe("2021-09-04");
  });
});

describe("currency", () => {
  it("reports a price in another currency than that of a log with records", async () => {
    await saveFirearm(services);

    const { problems } = await previewLines(services, [
      "Make,Model,Caliber,Price (EUR)",
      "HK,P30,9mm,900",
    ]);

    expect(problems[0].messages[0]).toMatch(/^The price is in EUR, but your log uses USD/);
  });

  it("reads $ as the log's own dollar", async () => {
    await services.settings.saveCurrency("CAD");

    const preview = await previewLines(services, ["Make,Model,Caliber,Price", "HK,P30,9mm,$900"]);

    expect(preview).toMatchObject({ currency: "CAD", problems: [] });
  });
});

describe("duplicates", () => {
  it.each([
    ["AB-12", "GLOCK Inc,G19,9mm,ab12", { source: "log" }],
    ["AB-12", "glock,19,9x19,", { source: "log" }],
    [null, "Glock,19,9mm,CD34", { source: "log" }],
    ["AB-12", "Glock,19,9mm,CD34", null],
  ])("compares a saved Glock 19 with serial %s to %s", async (serial, line, expectedDuplicate) => {
    await saveFirearm(services, { serial });

    expect(await listDuplicates(["Make,Model,Caliber,Serial", line])).toEqual([expectedDuplicate]);
  });

  it.each([
    ["federal,9mm,20,2026-05-01", { source: "log" }],
    ["Federal,9mm,500,", { source: "log" }],
    ["Federal,9mm,500,2026-06-01", null],
  ])("compares a lot received on 1 May to %s", async (line, expectedDuplicate) => {
    await saveAmmoLot(services, { receivedOn: "2026-05-01" });

    expect(await listDuplicates(["Brand,Caliber,Qty,Date", line])).toEqual([expectedDuplicate]);
  });

  it("recognizes a renamed record by its exported id", async () => {
    const { id } = await saveAmmoLot(services);

    expect(await listDuplicates(["Lot ID,Brand,Caliber,Qty", `${id},PMC,9mm,50`])).toEqual([
      { source: "log" },
    ]);
  });

  it("keeps equal rows that have different ids", async () => {
    const lines = ["Lot ID,Brand,Caliber,Qty", "a,PMC,9mm,50", "b,PMC,9mm,50"];

    expect(await listDuplicates(lines)).toEqual([null, null]);
  });
});

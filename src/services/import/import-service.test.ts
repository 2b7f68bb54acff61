import {
  createCsvFile,
  importFile,
  previewFile,
  previewLines,
  readImportFixture,
} from "../../../test/support/import-files";
import { createTestServices, saveFirearm } from "../../../test/support/test-services";

const LOTS_FILE = createCsvFile(["Brand,Caliber,Rounds", "PMC,9mm,50", "CCI,.22 LR,500"]);

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it("resolves with null when no file is picked", async () => {
  expect(await services.csvImport.pickFile()).toBeNull();
});

it.each([
  ["export.zip", /unpack it/],
  ["Guns.XLSX", /workbook.*"CSV UTF-8"/],
])("says what to do with %s", async (name, expectedMessage) => {
  await expect(previewFile(services, { ...LOTS_FILE, name })).rejects.toMatchObject({
    userMessage: expect.stringMatching(expectedMessage),
  });
});

it("refuses a file over 5 MB without reading it", async () => {
  const readFile = jest.spyOn(services.adapters.files, "readFile");
  const file = { name: "large.csv", bytes: new Uint8Array(5 * 1024 * 1024 + 1) };

  await expect(previewFile(services, file)).rejects.toThrow("byteCount=5242881");

  expect(readFile).not.toHaveBeenCalled();
});

it("keeps no copy of the file", async () => {
  await previewFile(services, LOTS_FILE);

  expect(await services.adapters.files.listFiles("temporary")).toEqual([]);
});

it("imports a firearm in the export's format", async () => {
  const file = createCsvFile([
    "\ufeffFirearm ID,Nickname,Make,Model,Caliber,Also fires,Type,Serial,Acquired,Starting rounds,Total rounds,Last cleaned,Purchase price,Current value,Currency,Status,Status date,Status note,Notes",
    "f1,'@home,Ruger,GP100,.357 Magnum,.38 Special; .38 Long Colt,Revolver,0042,2018-02-03,100,950,2025-01-01,700.00,640.50,EUR,Sold,2026-01-05,To a dealer,'=1+1",
  ]);

  await importFile(services, file);

  const [{ firearm }] = await services.firearms.loadFirearmList();
  expect(firearm).toMatchObject({
    nickname: "@home",
    additionalCalibers: [".38 Special", ".38 Long Colt"],
    type: "revolver",
    serial: "0042",
    acquiredOn: "2018-02-03",
    totalRounds: 950,
    purchasePrice: 70_000,
    currentValue: 64_050,
    disposition: "sold",
    dispositionOn: "2026-01-05",
    dispositionNote: "To a dealer",
    notes: "=1+1",
  });
});

it("imports a lot in the export's format, with its currency", async () => {
  const file = createCsvFile([
    "\ufeffLot ID,Caliber,Brand,Product,Grain,Received,Quantity received,Quantity on hand,Cost per round,Currency,Warn below,Notes",
    "l1,.22 LR,CCI,Mini-Mag,40,2026-02-03,5000,3200,0.0825,CHF,500,",
  ]);

  await importFile(services, file);

  expect(await services.ammo.loadAmmoList()).toMatchObject({
    currency: "CHF",
    groups: [
      {
        lots: [
          {
            receivedOn: "2026-02-03",
            quantityOnHand: 3200,
            costPerRound: 8.25,
            lowStockThreshold: 500,
          },
        ],
      },
    ],
  });
});

it("adds nothing when a file is imported again on a later day", async () => {
  await importFile(services, LOTS_FILE);
  services.adapters.clock.setTime("2026-10-20T12:00");

  expect(await importFile(services, LOTS_FILE)).toBe(0);
});

it("adds a duplicate that the owner ticks", async () => {
  await importFile(services, LOTS_FILE);
  const preview = await previewFile(services, LOTS_FILE);

  await services.csvImport.importRecords(preview, { selection: new Map([[2, true]]) });

  expect((await services.limits.loadUsage()).lots).toBe(3);
});

it("adds nothing when a write fails midway", async () => {
  const { database } = services.adapters;
  database.interceptNext("INSERT INTO ammoAdjustments", async () => database.failNext("INSERT"));

  await expect(importFile(services, LOTS_FILE)).rejects.toThrow("disk I/O error");

  expect((await services.limits.loadUsage()).lots).toBe(0);
});

it("refuses a file that alone passes a free limit", async () => {
  await expect(importFile(services, readImportFixture("firearms.csv"))).rejects.toMatchObject({
    limit: "firearms",
  });
});

it("counts saved records toward the free limit", async () => {
  await saveFirearm(services);
  await saveFirearm(services);
  const file = createCsvFile(["Make,Model,Caliber", "HK,P30,9mm", "HK,VP9,9mm"]);

  await expect(importFile(services, file)).rejects.toMatchObject({ limit: "firearms" });

  expect((await services.limits.loadUsage()).firearms).toBe(2);
});

it("adds nothing when it is cancelled midway", async () => {
  await services.entitlement.buyPro();
  const lines = Array.from({ length: 150 }, (_, index) => `Brand ${index},9mm,50`);
  const preview = await previewLines(services, ["Brand,Caliber,Rounds", ...lines]);
  const onProgress = ({ ratio }) => {
    if (ratio > 0) {
      throw new Error("cancelled");
    }
  };

  await expect(services.csvImport.importRecords(preview, { onProgress })).rejects.toThrow(
    "cancelled",
  );

  expect((await services.limits.loadUsage()).lots).toBe(0);
});

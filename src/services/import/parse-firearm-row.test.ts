import { unparse } from "papaparse";

import { previewLines } from "../../../test/support/import-files";
import { createTestServices } from "../../../test/support/test-services";

const previewRow = async (cells) => {
  const row = { Make: "Acme", Model: "One", Caliber: "9mm", Serial: "", ...cells };
  return previewLines(await createTestServices(), [unparse([row])]);
};

it.each([
  [{ Rounds: "1,625" }, { startingRounds: 1625 }],
  [{ Rounds: "1.625,00" }, { startingRounds: 1625 }],
  [{ Rounds: "1 625 rds" }, { startingRounds: 1625 }],
  [{ Price: "$1,299.00" }, { purchasePrice: 129_900 }],
  [{ Price: "1.299,00 €" }, { purchasePrice: 129_900 }],
  [{ Price: "USD 1299.0000" }, { purchasePrice: 129_900 }],
  [{ Price: "$ -" }, { purchasePrice: null }],
  [{ Serial: "N/A" }, { serial: null }],
  [{ Serial: "1E1234" }, { serial: "1E1234" }],
  [{ Type: "Pistol caliber carbine" }, { type: "rifle" }],
  [{ Type: "Handgun" }, { type: "pistol" }],
  [{ Make: "Smith and Wesson", Model: "686 Classic", Type: "Handgun" }, { type: "revolver" }],
  [{ Make: "Glock", Model: "G19" }, { type: "pistol" }],
  [{ Model: "870" }, { type: "other" }],
])("reads %j as %j", async (cells, expectedInput) => {
  const { records } = await previewRow(cells);

  expect(records).toMatchObject([{ input: expectedInput }]);
});

it.each([
  [{ Model: "", Caliber: "" }, ["Model is required", "Caliber is required"]],
  [{ Rounds: "12.5" }, ["Starting round count must be a whole number"]],
  [{ Price: "gift" }, ["Purchase price must be an amount, such as 19.99"]],
  [{ Acquired: "2012" }, ['Acquired "2012" must be a full date, such as 2024-03-27']],
  [{ Acquired: "2026-10-16" }, ["The date can't be in the future"]],
  [{ Status: "Traded" }, ['Status "Traded" must be Owned, Sold, Lost or Stolen']],
  [{ Serial: "1.23457E+11" }, [expect.stringContaining("rounded this serial")]],
])("reports %j as %j", async (cells, messages) => {
  expect(await previewRow(cells)).toMatchObject({
    records: [],
    problems: [{ rowNumber: 2, messages }],
  });
});

it("takes a sale date to mean sold", async () => {
  const { records } = await previewRow({ "Date sold": "2024-08-30" });

  expect(records[0].disposition).toMatchObject({
    disposition: "sold",
    dispositionOn: "2024-08-30",
  });
});

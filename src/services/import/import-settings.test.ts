import { compactText } from "../../utils/search-text";

import { listFields } from "./import-fields";
import { assignField, suggestSettings } from "./import-settings";

const suggestForLines = (header, row = "") =>
  suggestSettings({ headers: header.split(","), rows: [{ rowNumber: 2, cells: row.split(",") }] });

it.each([
  ["Make,Model,Caliber,Rounds", "firearms"],
  ["Brand,Model,Caliber,Serial,Qty,Weight", "firearms"],
  ["Manufacturer,Caliber,Rounds", "lots"],
  ["Brand,Model,Caliber,Quantity", "lots"],
])("recognizes %s as %s", (header, expectedKind) => {
  expect(suggestForLines(header).kind).toBe(expectedKind);
});

it.each(["firearms", "lots"])("gives each header name of %s one meaning", (kind) => {
  const keys = listFields(kind).flatMap(([, { label, aliases }]) =>
    [label, ...aliases.split(",")].map(compactText),
  );

  expect(keys).toEqual([...new Set(keys)]);
});

it("ignores case, punctuation and hints in headers", () => {
  const { fields } = suggestForLines("MAKE,serial_no.,Price (USD),Acquired (mm/dd/yyyy)");

  expect(fields).toEqual(["make", "serial", "purchasePrice", "acquiredOn"]);
});

it("prefers total rounds to starting rounds", () => {
  const { fields } = suggestForLines("Serial,Starting rounds,Total rounds");

  expect(fields).toEqual(["serial", null, "startingRounds"]);
});

it("asks what a bare ammunition price covers", () => {
  expect(suggestForLines("Brand,Caliber,Qty,Price")).toMatchObject({
    fields: ["brand", "caliber", "quantity", null],
    ambiguousColumns: [{ columnIndex: 3, candidates: ["costPerRound", "costPerBox", "totalCost"] }],
  });
});

it("asks whether a quantity under one box counts boxes", () => {
  expect(suggestForLines("Brand,Caliber,Qty,Rounds per box", "PMC,9mm,4,50")).toMatchObject({
    fields: ["brand", "caliber", null, "roundsPerBox"],
    ambiguousColumns: [{ columnIndex: 2, candidates: ["boxCount", "quantity"] }],
  });
});

it("moves a field from its previous column", () => {
  const settings = suggestForLines("Make,Model,Importer");

  expect(assignField(settings, 2, "make").fields).toEqual([null, "model", "make"]);
});

import { unparse } from "papaparse";

import { previewLines } from "../../../test/support/import-files";
import { createTestServices } from "../../../test/support/test-services";

const previewRow = async (cells) =>
  previewLines(await createTestServices(), [unparse([{ Brand: "PMC", Caliber: "9mm", ...cells }])]);

it.each([
  [{ Rounds: "1,625" }, { quantity: 1625, receivedOn: "2026-10-15", totalCost: null }],
  [{ Quantity: "500", Remaining: "0" }, { quantity: 0 }],
  [{ Quantity: "500", Used: "120" }, { quantity: 380 }],
  [{ Boxes: "6", "Per box": "50", Loose: "18" }, { quantity: 318 }],
  [{ Boxes: "2,5", "Per box": "20" }, { quantity: 50 }],
  [{ Boxes: "", "Per box": "", Loose: "18" }, { quantity: 18 }],
  [{ Boxes: "6", Rounds: "300" }, { quantity: 300 }],
  [{ Rounds: "200", CPR: "0,285" }, { totalCost: 5700 }],
  [{ Rounds: "200", CPR: "$1.125/rd" }, { totalCost: 22_500 }],
  [{ Rounds: "200", CPR: "6.5¢" }, { totalCost: 1300 }],
  [{ Boxes: "3", "Per box": "50", "Box price": "$14.99" }, { totalCost: 4497 }],
  [{ Quantity: "1000", Remaining: "250", "Total cost": "300" }, { totalCost: 7500 }],
  [{ Rounds: "50", Grain: "124 gr." }, { grain: 124 }],
  [{ Rounds: "50", Grain: "15.5" }, { grain: 16 }],
  [{ Rounds: "50", Grain: "1.125" }, { grain: null }],
  [{ Rounds: "50", Grain: "1 1/8" }, { grain: null }],
  [{ Rounds: "50", Weight: "28", "Weight unit": "g" }, { grain: null }],
  [{ Rounds: "50", Product: "Bronze", Bullet: "FMJ" }, { load: "Bronze FMJ" }],
  [{ Rounds: "50", Product: "Bronze FMJ", Bullet: "fmj" }, { load: "Bronze FMJ" }],
  [{ Rounds: "50", "Warn below": "0" }, { lowStockThreshold: null }],
])("reads %j as %j", async (cells, expectedInput) => {
  expect((await previewRow(cells)).records).toMatchObject([{ kind: "lots", input: expectedInput }]);
});

it.each([
  [{ Rounds: "" }, "Quantity is required"],
  [{ Rounds: "-3" }, 'Total rounds "-3" must be a whole number, 0 or more'],
  [{ Rounds: "2,000,000" }, "Quantity can be at most 1,000,000"],
  [{ Boxes: "4", Loose: "7" }, "Rounds per box is required"],
  [
    { Boxes: "2", "Per box": "25", Rounds: "70" },
    "The boxes give 50 rounds, but the total says 70",
  ],
  [{ Quantity: "500", Remaining: "" }, "Rounds on hand is empty. Enter 0 if none are left"],
  [{ Quantity: "50", Used: "60" }, 'Rounds used "60" is more than the total of 50'],
  [{ Rounds: "50", "Box price": "15" }, 'Cost per box "15" needs the rounds per box'],
  [{ Rounds: "50", Grain: "#REF!" }, 'Grain "#REF!" must be a number, such as 115'],
])("reports %j as %s", async (cells, expectedMessage) => {
  expect((await previewRow(cells)).problems).toMatchObject([{ messages: [expectedMessage] }]);
});

import { createCsvFile } from "../../test/support/import-files";

import { createImportReport } from "./import-report";

it("reports the lots to add and each skipped row", async () => {
  const file = createCsvFile([
    "Brand,Caliber,Rounds,CPR",
    "PMC,9mm,50,0.31",
    "CCI,,20,",
    "PMC,9mm,50,0.31",
  ]);

  expect(await createImportReport(file)).toMatchObject({
    firearms: [],
    ammoLots: [{ brand: "PMC", caliber: "9mm Luger", quantityOnHand: 50, costPerRound: 0.31 }],
    errors: [
      { row: 3, message: "Caliber is required" },
      { row: 4, message: "Likely duplicate of row 2" },
    ],
  });
});

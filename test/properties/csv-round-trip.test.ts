import { unzipSync } from "fflate";

import { generateLog } from "../../dev/sample-logs/generate-log";
import { insertLog } from "../../dev/sample-logs/insert-log";
import { listAmmoLots } from "../../src/database/tables/ammo-lots";
import { listFirearms } from "../../src/database/tables/firearms";
import { createLogWithText, exportBytes } from "../support/exported-files";
import { importFile } from "../support/import-files";
import { createTestServices } from "../support/test-services";

const readFields = async (services, listRecords, fieldNames) =>
  (await services.database.read(listRecords))
    .map((record) => JSON.stringify(record, fieldNames))
    .sort();

it.each([
  [
    "firearms.csv",
    listFirearms,
    [
      "make",
      "model",
      "caliber",
      "type",
      "nickname",
      "serial",
      "acquiredOn",
      "totalRounds",
      "purchasePrice",
      "currentValue",
      "disposition",
      "notes",
    ],
  ],
  [
    "ammunition.csv",
    listAmmoLots,
    [
      "caliber",
      "brand",
      "load",
      "grain",
      "receivedOn",
      "quantityOnHand",
      "lowStockThreshold",
      "notes",
    ],
  ],
])("imports the exported %s to the same records", async (name, listRecords, fieldNames) => {
  const { services: source } = await createLogWithText('=Česká, "A"', "00123-456");
  await insertLog(
    source.database,
    generateLog({ seed: 11, scale: 1, now: source.adapters.clock.now() }),
  );
  const archive = unzipSync(await exportBytes(source, { includesSerials: true }));
  const target = await createTestServices();
  await target.entitlement.buyPro();

  await importFile(target, { name, bytes: archive[name] });

  expect(await readFields(target, listRecords, fieldNames)).toEqual(
    await readFields(source, listRecords, fieldNames),
  );
});

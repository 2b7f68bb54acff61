import { readFileSync } from "node:fs";

import { suggestSettings } from "../../src/services/import/import-settings";
import { encodeUtf8 } from "../../src/utils/encoding";

export const readImportFixture = (name) => ({
  name,
  bytes: new Uint8Array(readFileSync(`test/fixtures/import/${name}`)),
});

export const createCsvFile = (lines) => ({ name: "log.csv", bytes: encodeUtf8(lines.join("\n")) });

export const previewFile = async (services, file, settingOverrides = {}) => {
  services.adapters.documents.setFileToPick(file);
  const table = await services.csvImport.pickFile();
  return services.csvImport.loadPreview(table, { ...suggestSettings(table), ...settingOverrides });
};

export const previewLines = (services, lines, settingOverrides) =>
  previewFile(services, createCsvFile(lines), settingOverrides);

/** Imports `file`, given as `{ name, bytes }`, as an owner who changes nothing would. */
export const importFile = async (services, file) =>
  services.csvImport.importRecords(await previewFile(services, file));

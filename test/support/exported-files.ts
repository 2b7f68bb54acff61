import { unzipSync } from "fflate";
import Papa from "papaparse";

import { decodeUtf8 } from "../../src/utils/encoding";

import { createStockedLog } from "./stocked-log";
import { saveEvent, saveFirearm } from "./test-services";

export const createProLog = async (lotFields = {}, adapterOverrides = {}) => {
  const log = await createStockedLog(lotFields, adapterOverrides);
  await log.services.entitlement.buyPro();
  return log;
};

/** One record of each kind, with `text` in every field that the owner can type in. */
export const createLogWithText = async (text, serial = text) => {
  const { services, firearm, logRounds } = await createProLog({
    caliber: text,
    brand: text,
    load: text,
    notes: text,
  });
  await saveFirearm(services, {
    ...firearm,
    serial,
    nickname: text,
    make: text,
    model: text,
    caliber: text,
    additionalCalibers: [`${text} kit`],
    notes: text,
  });
  await logRounds(50, { location: text, notes: text });
  await saveEvent(services, {
    firearmId: firearm.id,
    kind: "partReplacement",
    part: text,
    notes: text,
  });
  await services.firearms.saveDisposition(firearm.id, {
    disposition: "stolen",
    dispositionOn: "2026-10-15",
    dispositionNote: text,
  });
  return { services, firearm };
};

export const createExportFile = (services, request = {}, onProgress = undefined) =>
  services.exports.createFile(
    {
      format: "csv",
      scope: { kind: "all" },
      includesSerials: false,
      includesPhotos: false,
      ...request,
    },
    onProgress,
  );

export const exportBytes = async (services, request) =>
  services.adapters.files.readFile((await createExportFile(services, request)).path);

/** Returns each file's rows, keyed by the file's name without `.csv`. */
export const parseCsvArchive = (bytes) =>
  Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [
      name.replace(".csv", ""),
      Papa.parse(decodeUtf8(content), { header: true, delimiter: ",", skipEmptyLines: true }).data,
    ]),
  );

export const exportCsv = async (services, request = {}) =>
  parseCsvArchive(await exportBytes(services, request));

/** The stand-in for the printer stores the HTML that it is given. */
export const exportPdfHtml = async (services, request = {}) =>
  decodeUtf8(await exportBytes(services, { format: "pdf", ...request }));

/** The report's text, with one space between cells. */
export const exportPdfText = async (services, request = {}) =>
  (await exportPdfHtml(services, request)).replace(/(<[^>]+>|\s)+/g, " ");

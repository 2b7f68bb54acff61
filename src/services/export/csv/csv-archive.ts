import { zipSync } from "fflate";

import { encodeUtf8 } from "../../../utils/encoding";
import type { ExportData } from "../export-data";

import { buildMaintenanceCsv, buildSessionsCsv } from "./history-files";
import { buildAmmunitionCsv, buildFirearmsCsv } from "./inventory-files";

// Deflate in an interpreter takes about ten times as long as storing the files.
const COMPRESSION_LEVEL = 0;

export const buildCsvArchive = (data: ExportData): Uint8Array =>
  zipSync(
    {
      "firearms.csv": encodeUtf8(buildFirearmsCsv(data)),
      "sessions.csv": encodeUtf8(buildSessionsCsv(data)),
      "ammunition.csv": encodeUtf8(buildAmmunitionCsv(data)),
      "maintenance.csv": encodeUtf8(buildMaintenanceCsv(data)),
    },
    { level: COMPRESSION_LEVEL },
  );

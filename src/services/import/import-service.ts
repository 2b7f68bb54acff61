import { listAmmoLots } from "../../database/tables/ammo-lots";
import { listFirearms, updateDisposition } from "../../database/tables/firearms";
import { getCurrency, setCurrency } from "../../database/tables/preferences";
import { FREE_LIMITS, FreeLimitError } from "../../domain/free-limits";
import type { SqlExecutor } from "../../types/adapters";
import type { StoragePath } from "../../types/files";
import type { ProgressListener } from "../../types/progress";
import { writeAmmoLot } from "../ammo/write-stock";
import { writeFirearm } from "../firearms/write-firearm";
import type { ServiceContext } from "../service-context";

import { buildPreview, type ImportPreview, type ImportRecord } from "./build-preview";
import { assertFileSupported } from "./file-checks";
import { suggestSettings } from "./import-settings";
import { parseTable, type Table } from "./parse-table";

export type ImportFile = Table & { name: string };

/** The owner's ticks by row number. A row without one is added unless it is a likely duplicate. */
export type RowSelection = ReadonlyMap<number, boolean>;

type ImportOptions = { selection?: RowSelection; onProgress?: ProgressListener };

const PICKED_FILE_PATH: StoragePath = "temporary/import.csv";
const RECORDS_PER_PROGRESS_REPORT = 100;

export const isRecordSelected = (record: ImportRecord, selection?: RowSelection): boolean =>
  selection?.get(record.rowNumber) ?? record.duplicate === null;

export const createImportService = (context: ServiceContext) => {
  const { database, documents, files, clock, crypto, entitlement, limits } = context;

  const writeRecord = async (sql: SqlExecutor, record: ImportRecord): Promise<void> => {
    const write = { id: crypto.createUuid(), now: clock.now() };
    if (record.kind === "lots") {
      await writeAmmoLot(sql, write, record.input, crypto);
      return;
    }
    await writeFirearm(sql, write, record.input);
    if (record.disposition) {
      await updateDisposition(sql, write, record.disposition);
    }
  };

  return {
    /** Resolves with null when the owner picks nothing. */
    pickFile: async (): Promise<ImportFile | null> => {
      try {
        const pickedFile = await documents.pickFile(PICKED_FILE_PATH);
        if (!pickedFile) {
          return null;
        }
        assertFileSupported(pickedFile.name, (await files.getFileSize(PICKED_FILE_PATH)) ?? 0);
        return { name: pickedFile.name, ...parseTable(await files.readFile(PICKED_FILE_PATH)) };
      } finally {
        // The copy can hold serials, and it is not encrypted.
        await files.deleteFile(PICKED_FILE_PATH);
      }
    },

    loadPreview: async (
      table: Table,
      settings = suggestSettings(table),
    ): Promise<ImportPreview> => {
      const log = await database.read(async (sql) => ({
        firearms: await listFirearms(sql),
        lots: await listAmmoLots(sql),
        currency: await getCurrency(sql),
      }));
      return buildPreview(table, settings, { ...log, now: clock.now() });
    },

    /** Adds the selected records in one transaction, and resolves with their count. */
    importRecords: async (
      preview: ImportPreview,
      { selection, onProgress }: ImportOptions = {},
    ): Promise<number> => {
      const { kind } = preview.settings;
      const records = preview.records.filter((record) => isRecordSelected(record, selection));
      // Otherwise thousands of rows would be written only to be rolled back.
      if (!entitlement.isPro() && records.length > FREE_LIMITS[kind]) {
        throw new FreeLimitError(kind, records.length);
      }
      await limits.writeWithinLimits(async (sql) => {
        if (preview.changesCurrency) {
          await setCurrency(sql, clock.now(), preview.currency);
        }
        for (const [index, record] of records.entries()) {
          if (index % RECORDS_PER_PROGRESS_REPORT === 0) {
            onProgress?.({ label: "Adding to your log", ratio: index / records.length });
          }
          await writeRecord(sql, record);
        }
      });
      return records.length;
    },
  };
};

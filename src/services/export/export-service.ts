import { lightFormat } from "date-fns/lightFormat";

import { countRecordsInScope } from "../../database/export-queries";
import { listFirearms } from "../../database/tables/firearms";
import { sortFirearms } from "../../domain/firearm";
import type {
  ExportCounts,
  ExportFile,
  ExportProgressListener,
  ExportRequest,
  ExportScope,
} from "../../types/export";
import type { StoragePath } from "../../types/files";
import type { Firearm } from "../../types/records";
import { toDateString } from "../../utils/dates";
import { UserFacingError } from "../../utils/errors";
import type { ServiceContext } from "../service-context";

import { buildCsvArchive } from "./csv/csv-archive";
import { type ExportData, readExportData } from "./export-data";
import { buildPdfHtml } from "./pdf/pdf-html";
import { encodePhotos } from "./pdf/pdf-photos";

export type ExportFormContext = { firearms: Firearm[]; isLogEmpty: boolean };

export const isScopeEmpty = (counts: ExportCounts): boolean =>
  Object.values(counts).every((count) => count === 0);

const assertHasRecords = ({ scope, firearms, lots, sessions, events }: ExportData): void => {
  if ([firearms, lots, sessions, events].every((records) => records.length === 0)) {
    throw new UserFacingError(`scope=${JSON.stringify(scope)} matches no record`, {
      userMessage: "There is nothing to export for this choice.",
    });
  }
};

export const createExportService = (context: ServiceContext) => {
  const { clock, database, documents, entitlement, files } = context;

  // The name holds none of the owner's text. The time keeps a later export, perhaps with serials,
  // from replacing a file that another app still has permission to read.
  const buildPath = (extension: string): StoragePath =>
    `temporary/rangetally-${lightFormat(clock.now(), "yyyy-MM-dd-HHmmss")}.${extension}`;

  const writeCsv = async (data: ExportData, onProgress?: ExportProgressListener) => {
    await onProgress?.({ label: "Writing spreadsheets", ratio: 0.5 });
    const path = buildPath("zip");
    await files.writeFile(path, buildCsvArchive(data));
    return { path, mimeType: "application/zip" };
  };

  const writePdf = async (data: ExportData, onProgress?: ExportProgressListener) => {
    const photoCount = data.photos.length;
    const photos = await encodePhotos(context, data, async (photoIndex) =>
      onProgress?.({
        label: `Adding photo ${photoIndex + 1} of ${photoCount}`,
        ratio: 0.2 + (0.5 * photoIndex) / photoCount,
      }),
    );
    await onProgress?.({ label: "Laying out pages", ratio: 0.7 });
    const path = buildPath("pdf");
    await documents.printToPdf(buildPdfHtml(data, photos, toDateString(clock.now())), path);
    return { path, mimeType: "application/pdf" };
  };

  return {
    loadExportForm: (): Promise<ExportFormContext> =>
      database.read(async (sql) => ({
        firearms: sortFirearms(await listFirearms(sql)),
        isLogEmpty: isScopeEmpty(await countRecordsInScope(sql, { kind: "all" })),
      })),

    countRecords: (scope: ExportScope): Promise<ExportCounts> =>
      database.read((sql) => countRecordsInScope(sql, scope)),

    /** The file stays until the next start, because the receiving app may read it late. */
    createFile: async (
      request: ExportRequest,
      onProgress?: ExportProgressListener,
    ): Promise<ExportFile> => {
      entitlement.assertPro(`format=${request.format}`, "Export needs RangeTally Pro.");
      await onProgress?.({ label: "Reading your records", ratio: 0.1 });
      const data = await database.read((sql) => readExportData(sql, request));
      assertHasRecords(data);
      return request.format === "csv" ? writeCsv(data, onProgress) : writePdf(data, onProgress);
    },

    shareFile: ({ path, mimeType }: ExportFile): Promise<void> =>
      documents.shareFile(path, mimeType),
  };
};

import type { ImportPreview } from "../../src/services/import/build-preview";
import type { DateOrder } from "../../src/services/import/date-cells";
import { assertFileSupported } from "../../src/services/import/file-checks";
import { getFieldLabel } from "../../src/services/import/import-fields";
import { suggestSettings } from "../../src/services/import/import-settings";
import type { FirearmDraft } from "../../src/services/import/parse-firearm-row";
import type { LotDraft } from "../../src/services/import/parse-lot-row";
import { parseTable } from "../../src/services/import/parse-table";
import { startServices } from "../../src/services/services";
import type { Money } from "../../src/types/records";
import type { DocumentFile } from "../stand-ins/fake-documents";
import { createNodeAdapters } from "../stand-ins/node-adapters";

/** `row` is null for an error that concerns the whole file. */
type ReportError = { row: number | null; message: string };

export type ImportReport = {
  firearms: ReturnType<typeof describeFirearm>[];
  ammoLots: ReturnType<typeof describeLot>[];
  errors: ReportError[];
};

const toCurrencyUnits = (hundredths: Money | null): number | null =>
  hundredths === null ? null : Number((hundredths / 100).toFixed(4));

const describeFirearm = ({ input, disposition }: FirearmDraft) => ({
  ...input,
  purchasePrice: toCurrencyUnits(input.purchasePrice),
  currentValue: toCurrencyUnits(input.currentValue),
  ...disposition,
});

const describeLot = ({ input: { quantity, totalCost, ...fields } }: LotDraft) => ({
  ...fields,
  quantityOnHand: quantity,
  costPerRound: toCurrencyUnits(totalCost === null ? null : totalCost / quantity),
});

const listErrors = ({ missingFields, problems, settings }: ImportPreview): ReportError[] => [
  ...missingFields.map((field) => ({
    row: null,
    message: `${getFieldLabel(settings.kind, field)} is required, and no column was found for it`,
  })),
  ...problems.flatMap(({ rowNumber, messages }) =>
    messages.map((message) => ({ row: rowNumber, message })),
  ),
];

/** Describes what importing `file` into an empty log would add, and each row that it would skip. */
export const createImportReport = async (
  file: DocumentFile,
  dateOrder: DateOrder | null = null,
): Promise<ImportReport> => {
  assertFileSupported(file.name, file.bytes.length);
  const table = parseTable(file.bytes);
  const services = await startServices(createNodeAdapters());
  const preview = await services.csvImport
    .loadPreview(table, { ...suggestSettings(table), dateOrder })
    .finally(services.stop);

  const report: ImportReport = { firearms: [], ammoLots: [], errors: listErrors(preview) };
  for (const record of preview.records) {
    if (record.duplicate?.source === "file") {
      const message = `Likely duplicate of row ${record.duplicate.rowNumber}`;
      report.errors.push({ row: record.rowNumber, message });
    } else if (record.kind === "firearms") {
      report.firearms.push(describeFirearm(record));
    } else {
      report.ammoLots.push(describeLot(record));
    }
  }
  return report;
};

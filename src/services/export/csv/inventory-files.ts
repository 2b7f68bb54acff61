import { DISPOSITION_LABELS, FIREARM_TYPE_LABELS } from "../../../domain/firearm";
import { formatPlainAmount } from "../../../utils/money";
import type { ExportData } from "../export-data";

import { escapeText, formatCsv } from "./csv-format";

// CSV import recognizes both files by these headers.
const FIREARM_HEADERS = [
  "Firearm ID",
  "Nickname",
  "Make",
  "Model",
  "Caliber",
  "Also fires",
  "Type",
  "Serial",
  "Acquired",
  "Starting rounds",
  "Total rounds",
  "Last cleaned",
  "Purchase price",
  "Current value",
  "Currency",
  "Status",
  "Status date",
  "Status note",
  "Notes",
];

const LOT_HEADERS = [
  "Lot ID",
  "Caliber",
  "Brand",
  "Product",
  "Grain",
  "Received",
  "Quantity received",
  "Quantity on hand",
  "Cost per round",
  "Currency",
  "Warn below",
  "Notes",
];

/** Two to four decimals. */
const formatCostPerRound = (hundredths: number | null): string | null =>
  hundredths === null ? null : (hundredths / 100).toFixed(4).replace(/0{1,2}$/, "");

export const buildFirearmsCsv = ({ firearms, currency }: ExportData): string =>
  formatCsv(
    FIREARM_HEADERS,
    firearms.map((firearm) => [
      firearm.id,
      escapeText(firearm.nickname),
      escapeText(firearm.make),
      escapeText(firearm.model),
      escapeText(firearm.caliber),
      escapeText(firearm.additionalCalibers.join("; ")),
      FIREARM_TYPE_LABELS[firearm.type],
      escapeText(firearm.serial),
      firearm.acquiredOn,
      firearm.startingRounds,
      firearm.totalRounds,
      firearm.lastCleanedOn,
      formatPlainAmount(firearm.purchasePrice),
      formatPlainAmount(firearm.currentValue),
      currency,
      firearm.disposition ? DISPOSITION_LABELS[firearm.disposition] : "Owned",
      firearm.dispositionOn,
      escapeText(firearm.dispositionNote),
      escapeText(firearm.notes),
    ]),
  );

export const buildAmmunitionCsv = ({ lots, currency }: ExportData): string =>
  formatCsv(
    LOT_HEADERS,
    lots.map((lot) => [
      lot.id,
      escapeText(lot.caliber),
      escapeText(lot.brand),
      escapeText(lot.load),
      lot.grain,
      lot.receivedOn,
      lot.quantityReceived,
      lot.quantityOnHand,
      formatCostPerRound(lot.costPerRound),
      currency,
      lot.lowStockThreshold,
      escapeText(lot.notes),
    ]),
  );

import { type CaliberGroup, getLotName, groupLotsByCaliber } from "../../../domain/ammo-lot";
import { getRoundsCost, getStockValue } from "../../../domain/cost";
import type { AmmoLotWithStock } from "../../../types/views";
import { formatCount, UNKNOWN_VALUE } from "../../../utils/format-number";
import { formatMoney } from "../../../utils/money";
import type { ExportData } from "../export-data";

import {
  type Column,
  formatAmount,
  formatTotalLabel,
  renderNumberCell,
  renderRowGroup,
  renderSection,
  renderTable,
  renderTextCell,
  renderTotalRow,
} from "./html-elements";

const COLUMNS: Column[] = [
  { title: "Caliber", widthPercent: 17 },
  { title: "Lot", widthPercent: 29 },
  { title: "Received", widthPercent: 11 },
  { title: "Quantity", widthPercent: 10, isNumeric: true },
  { title: "Per round", widthPercent: 11, isNumeric: true },
  { title: "On hand", widthPercent: 10, isNumeric: true },
  { title: "Value", widthPercent: 12, isNumeric: true },
];

const renderLot = (lot: AmmoLotWithStock, currency: string): string => {
  const { costPerRound, quantityOnHand } = lot;
  const row = `<tr>
    ${renderTextCell(lot.caliber)}
    ${renderTextCell(getLotName(lot))}
    ${renderTextCell(lot.receivedOn)}
    ${renderNumberCell(formatCount(lot.quantityReceived))}
    ${renderNumberCell(costPerRound === null ? UNKNOWN_VALUE : formatMoney(costPerRound, currency, 3))}
    ${renderNumberCell(formatCount(quantityOnHand))}
    ${renderNumberCell(formatAmount(getRoundsCost(quantityOnHand, costPerRound), currency))}
  </tr>`;
  return renderRowGroup(COLUMNS, row, lot.notes);
};

const renderCaliber = (
  { caliber, lots, quantityOnHand }: CaliberGroup,
  currency: string,
): string[] => {
  const stockValue = getStockValue(lots);
  return [
    ...lots.map((lot) => renderLot(lot, currency)),
    renderTotalRow(COLUMNS, formatTotalLabel(`${caliber} total`, stockValue), [
      formatCount(quantityOnHand),
      formatAmount(quantityOnHand === 0 ? 0 : stockValue.amount, currency),
    ]),
  ];
};

export const renderAmmunition = ({ lots, currency }: ExportData): string => {
  const rows = groupLotsByCaliber(lots).flatMap((group) => renderCaliber(group, currency));
  return rows.length === 0 ? "" : renderSection("Ammunition", [renderTable(COLUMNS, rows)]);
};

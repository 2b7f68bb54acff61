import { type CostTotal, sumCosts } from "../../../domain/cost";
import {
  DISPOSITION_LABELS,
  FIREARM_TYPE_LABELS,
  getModelName,
  isOwned,
} from "../../../domain/firearm";
import { groupBy } from "../../../utils/collections";
import { formatCount } from "../../../utils/format-number";
import { joinDetails } from "../../../utils/format-text";
import type { ExportData, ExportFirearm } from "../export-data";

import {
  type Column,
  escapeHtml,
  formatAmount,
  renderNumberCell,
  renderProperties,
  renderRowGroup,
  renderSection,
  renderTable,
  renderTextCell,
  renderTotalRow,
} from "./html-elements";
import type { EncodedPhoto } from "./pdf-photos";

export const sumOwnedAmounts = (
  firearms: ExportFirearm[],
  field: "purchasePrice" | "currentValue",
): CostTotal => sumCosts(firearms.filter(isOwned).map((firearm) => firearm[field]));

const formatTitle = (firearm: ExportFirearm): string =>
  joinDetails(firearm.nickname, getModelName(firearm));

const formatStatus = ({ disposition, dispositionOn }: ExportFirearm): string | undefined =>
  disposition ? joinDetails(DISPOSITION_LABELS[disposition], dispositionOn) : undefined;

const listColumns = ({ includesSerials }: ExportData, dateTitle: string): Column[] => [
  { title: "Firearm", widthPercent: 25 },
  { title: "Caliber", widthPercent: 15 },
  { title: includesSerials ? "Serial" : "Type", widthPercent: 16 },
  { title: dateTitle, widthPercent: 16 },
  { title: "Purchase price", widthPercent: 14, isNumeric: true },
  { title: "Current value", widthPercent: 14, isNumeric: true },
];

const renderFirearmRow = (
  firearm: ExportFirearm,
  { includesSerials, currency }: ExportData,
): string =>
  `<tr>
    ${renderTextCell(formatTitle(firearm))}
    ${renderTextCell(firearm.caliber)}
    ${renderTextCell(includesSerials ? firearm.serial : FIREARM_TYPE_LABELS[firearm.type])}
    ${renderTextCell(formatStatus(firearm) ?? firearm.acquiredOn)}
    ${renderNumberCell(formatAmount(firearm.purchasePrice, currency))}
    ${renderNumberCell(formatAmount(firearm.currentValue, currency))}
  </tr>`;

export const renderOwnedFirearms = (data: ExportData): string => {
  const firearms = data.firearms.filter(isOwned);
  if (firearms.length === 0) {
    return "";
  }
  const columns = listColumns(data, "Acquired");
  const rows = firearms.map((firearm) => renderRowGroup(columns, renderFirearmRow(firearm, data)));
  const totals = [
    sumOwnedAmounts(firearms, "purchasePrice"),
    sumOwnedAmounts(firearms, "currentValue"),
  ];
  const totalRow = renderTotalRow(
    columns,
    totals.some(({ isPartial }) => isPartial) ? "Total of the recorded amounts" : "Total",
    totals.map(({ amount }) => formatAmount(amount, data.currency)),
  );
  return renderSection("Firearms", [renderTable(columns, [...rows, totalRow])]);
};

export const renderDisposedFirearms = (data: ExportData): string => {
  const columns = listColumns(data, "Status");
  const rows = data.firearms
    .filter((firearm) => !isOwned(firearm))
    .map((firearm) => renderRowGroup(columns, renderFirearmRow(firearm, data)));
  return rows.length === 0 ? "" : renderSection("No longer owned", [renderTable(columns, rows)]);
};

const renderNotes = (label: string, notes: string): string =>
  notes === "" ? "" : `<p class="notes"><strong>${label}:</strong> ${escapeHtml(notes)}</p>`;

const renderFirearmDetail = (
  firearm: ExportFirearm,
  photos: EncodedPhoto[],
  { includesSerials, currency }: ExportData,
): string => {
  const properties = renderProperties({
    Make: firearm.make,
    Model: firearm.model,
    Type: FIREARM_TYPE_LABELS[firearm.type],
    Caliber: firearm.caliber,
    Serial: includesSerials ? firearm.serial : undefined,
    Acquired: firearm.acquiredOn,
    "Purchase price": formatAmount(firearm.purchasePrice, currency),
    "Current value": formatAmount(firearm.currentValue, currency),
    "Total rounds": formatCount(firearm.totalRounds),
    "Last cleaned": firearm.lastCleanedOn,
    "Also fires": firearm.additionalCalibers.join(", ") || undefined,
    Status: formatStatus(firearm),
  });
  return `<article>
    <h3>${escapeHtml(formatTitle(firearm))}</h3>
    ${properties}
    ${renderNotes("Status note", firearm.dispositionNote)}
    ${renderNotes("Notes", firearm.notes)}
    ${photos.map(({ dataUri }) => `<img src="${dataUri}" alt="">`).join("")}
  </article>`;
};

export const renderFirearmDetails = (data: ExportData, photos: EncodedPhoto[]): string => {
  const photosByFirearm = groupBy(photos, (photo) => photo.firearmId);
  return renderSection(
    "Firearm details",
    data.firearms.map((firearm) =>
      renderFirearmDetail(firearm, photosByFirearm.get(firearm.id) ?? [], data),
    ),
  );
};

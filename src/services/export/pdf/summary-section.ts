import { getStockValue } from "../../../domain/cost";
import { getFirearmName, isOwned } from "../../../domain/firearm";
import { sumRounds } from "../../../domain/session";
import type { DateString } from "../../../types/records";
import { sumBy } from "../../../utils/collections";
import { formatCount, formatQuantity, UNKNOWN_VALUE } from "../../../utils/format-number";
import type { ExportData } from "../export-data";

import { sumOwnedAmounts } from "./firearm-sections";
import { formatAmount, renderProperties } from "./html-elements";

const formatScope = ({ scope, firearms }: ExportData): string => {
  switch (scope.kind) {
    case "all":
      return "All records";
    case "firearm":
      return `One firearm: ${firearms.map(getFirearmName).join()}`;
    case "dateRange":
      return `${scope.startDate} to ${scope.endDate}`;
  }
};

const listRemarks = ({ scope, firearms, lots }: ExportData): string[] => {
  const ownedFirearms = firearms.filter(isOwned);
  const disposedCount = firearms.length - ownedFirearms.length;
  const unvaluedCount = ownedFirearms.filter(({ currentValue }) => currentValue === null).length;

  return [
    unvaluedCount > 0 &&
      `The firearm value leaves out ${formatQuantity(unvaluedCount, "firearm")} with no current value recorded.`,
    disposedCount > 0 &&
      `The firearm count and value leave out ${formatQuantity(disposedCount, "sold, lost or stolen firearm")}.`,
    getStockValue(lots).isPartial && "The ammunition value leaves out lots without a price.",
    scope.kind === "firearm" && "Ammunition lists the lots that this firearm has fired from.",
    scope.kind === "dateRange" &&
      "Only firearms and lots with activity in these dates are listed. Their round counts, stock and values are those of the report date.",
    `Firearm values are the owner's own figures, and ammunition is valued at cost. <q>${UNKNOWN_VALUE}</q> means not recorded.`,
  ].filter((remark) => remark !== false);
};

export const renderSummary = (data: ExportData, reportDate: DateString): string => {
  const { firearms, lots, sessions, events, currency } = data;
  const details = renderProperties({
    "Report date": reportDate,
    Scope: formatScope(data),
    "Serial numbers": data.includesSerials ? "Included" : "Left out",
    Currency: currency,
  });
  const totals = renderProperties({
    "Firearms owned": formatCount(firearms.filter(isOwned).length),
    "Firearm value": formatAmount(sumOwnedAmounts(firearms, "currentValue").amount, currency),
    "Rounds on hand": formatCount(sumBy(lots, (lot) => lot.quantityOnHand)),
    "Ammunition value": formatAmount(getStockValue(lots).amount, currency),
    "Range sessions": formatCount(sessions.length),
    "Rounds logged": formatCount(sumBy(sessions, ({ lines }) => sumRounds(lines))),
    "Ammunition lots": formatCount(lots.length),
    "Maintenance entries": formatCount(events.length),
  });
  const remarks = listRemarks(data).map((remark) => `<p class="remark">${remark}</p>`);

  return `<header><h1>Firearm record</h1>${details}</header>
    <div class="totals">${totals}</div>${remarks.join("")}`;
};

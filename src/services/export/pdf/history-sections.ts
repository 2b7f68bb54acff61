import { sumCosts } from "../../../domain/cost";
import { MAINTENANCE_KIND_LABELS } from "../../../domain/maintenance";
import { sumRounds } from "../../../domain/session";
import { groupBy } from "../../../utils/collections";
import { toDateString } from "../../../utils/dates";
import { formatCount, formatQuantity } from "../../../utils/format-number";
import { joinDetails } from "../../../utils/format-text";
import type { ExportData, ExportEvent, ExportSession } from "../export-data";
import { memoize } from "../memoize";

import {
  type Column,
  escapeHtml,
  formatAmount,
  formatTotalLabel,
  renderNumberCell,
  renderRowGroup,
  renderSection,
  renderTable,
  renderTextCell,
  renderTotalRow,
} from "./html-elements";

const SESSION_COLUMNS: Column[] = [
  { title: "Date", widthPercent: 11 },
  { title: "Location", widthPercent: 18 },
  { title: "Firearm", widthPercent: 25 },
  { title: "Ammunition", widthPercent: 28 },
  { title: "Rounds", widthPercent: 8, isNumeric: true },
  { title: "Cost", widthPercent: 10, isNumeric: true },
];

const EVENT_COLUMNS: Column[] = [
  { title: "Date", widthPercent: 11 },
  { title: "Firearm", widthPercent: 32 },
  { title: "Work", widthPercent: 32 },
  { title: "Round count", widthPercent: 13, isNumeric: true },
  { title: "Cost", widthPercent: 12, isNumeric: true },
];

// Names and round counts repeat over thousands of rows.
const createCellFormatter = (currency: string) => ({
  renderText: memoize(renderTextCell),
  renderCount: memoize((count: number) => renderNumberCell(formatCount(count))),
  formatCost: (cost: number | null) => formatAmount(cost, currency),
});

type CellFormatter = ReturnType<typeof createCellFormatter>;

const renderSession = (
  { startedAt, location, lines, notes }: ExportSession,
  formatter: CellFormatter,
): string => {
  const sessionCells =
    `<td rowspan="${lines.length}">${toDateString(startedAt)}</td>` +
    `<td rowspan="${lines.length}">${escapeHtml(location ?? "")}</td>`;
  const rows = lines.map((line, lineIndex) => {
    const lineCells =
      formatter.renderText(line.firearmName) +
      formatter.renderText(line.lotName) +
      formatter.renderCount(line.rounds) +
      renderNumberCell(formatter.formatCost(line.cost));
    return `<tr>${lineIndex === 0 ? sessionCells : ""}${lineCells}</tr>`;
  });
  return renderRowGroup(SESSION_COLUMNS, rows.join(""), notes);
};

const renderSessionTable = (sessions: ExportSession[], formatter: CellFormatter): string => {
  const lines = sessions.flatMap((session) => session.lines);
  const cost = sumCosts(lines.map((line) => line.cost));
  const totalLabel = formatTotalLabel(formatQuantity(sessions.length, "session"), cost);
  return renderTable(SESSION_COLUMNS, [
    ...sessions.map((session) => renderSession(session, formatter)),
    renderTotalRow(SESSION_COLUMNS, totalLabel, [
      formatCount(sumRounds(lines)),
      formatter.formatCost(cost.amount),
    ]),
  ]);
};

const renderEvent = (event: ExportEvent, formatter: CellFormatter): string => {
  const eventCells =
    formatter.renderText(event.date) +
    formatter.renderText(event.firearmName) +
    formatter.renderText(joinDetails(MAINTENANCE_KIND_LABELS[event.kind], event.part)) +
    formatter.renderCount(event.roundsAtEvent) +
    renderNumberCell(formatter.formatCost(event.cost));
  return renderRowGroup(EVENT_COLUMNS, `<tr>${eventCells}</tr>`, event.notes);
};

const renderEventTable = (events: ExportEvent[], formatter: CellFormatter): string => {
  const cost = sumCosts(events.map((event) => event.cost));
  const totalLabel = formatTotalLabel(formatQuantity(events.length, "entry", "entries"), cost);
  return renderTable(EVENT_COLUMNS, [
    ...events.map((event) => renderEvent(event, formatter)),
    renderTotalRow(EVENT_COLUMNS, totalLabel, [formatter.formatCost(cost.amount)]),
  ]);
};

export const renderSessions = ({ sessions, currency }: ExportData): string => {
  const formatter = createCellFormatter(currency);
  return renderSection(
    "Range sessions",
    [...groupBy(sessions, ({ startedAt }) => new Date(startedAt).getFullYear())].map(
      ([year, yearSessions]) => `<h3>${year}</h3>${renderSessionTable(yearSessions, formatter)}`,
    ),
  );
};

export const renderMaintenance = ({ events, currency }: ExportData): string => {
  const formatter = createCellFormatter(currency);
  return renderSection(
    "Maintenance",
    [...groupBy(events, ({ date }) => date.slice(0, "YYYY".length))].map(
      ([year, yearEvents]) => `<h3>${year}</h3>${renderEventTable(yearEvents, formatter)}`,
    ),
  );
};

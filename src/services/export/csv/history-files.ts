import { MAINTENANCE_KIND_LABELS } from "../../../domain/maintenance";
import { toDateString, toTimeString } from "../../../utils/dates";
import { formatPlainAmount } from "../../../utils/money";
import type { ExportData, ExportSession } from "../export-data";

import { type CsvRow, escapeText, formatCsv } from "./csv-format";

const SESSION_HEADERS = [
  "Session ID",
  "Date",
  "Time",
  "Location",
  "Firearm ID",
  "Firearm",
  "Caliber",
  "Lot ID",
  "Lot",
  "Rounds",
  "Cost",
  "Currency",
  "Notes",
];

const EVENT_HEADERS = [
  "Event ID",
  "Date",
  "Firearm ID",
  "Firearm",
  "Kind",
  "Part",
  "Round count",
  "Cost",
  "Currency",
  "Notes",
];

const buildSessionRows = (session: ExportSession, currency: string): CsvRow[] => {
  const date = toDateString(session.startedAt);
  const time = toTimeString(session.startedAt);
  const location = escapeText(session.location);
  const notes = escapeText(session.notes);

  return session.lines.map((line) => [
    session.id,
    date,
    time,
    location,
    line.firearmId,
    escapeText(line.firearmName),
    escapeText(line.caliber),
    line.lotId,
    escapeText(line.lotName),
    line.rounds,
    formatPlainAmount(line.cost && Math.round(line.cost)),
    currency,
    notes,
  ]);
};

export const buildSessionsCsv = ({ sessions, currency }: ExportData): string =>
  formatCsv(
    SESSION_HEADERS,
    sessions.flatMap((session) => buildSessionRows(session, currency)),
  );

export const buildMaintenanceCsv = ({ events, currency }: ExportData): string =>
  formatCsv(
    EVENT_HEADERS,
    events.map((event) => [
      event.id,
      event.date,
      event.firearmId,
      escapeText(event.firearmName),
      MAINTENANCE_KIND_LABELS[event.kind],
      escapeText(event.part),
      event.roundsAtEvent,
      formatPlainAmount(event.cost),
      currency,
      escapeText(event.notes),
    ]),
  );

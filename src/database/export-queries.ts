import { endOfDay } from "date-fns/endOfDay";

import type { SqlExecutor, SqlParameters } from "../types/adapters";
import type { ExportCounts, ExportScope } from "../types/export";
import type { StoragePath } from "../types/files";
import type { Session, SessionLine } from "../types/records";
import type { MaintenanceEventWithRounds } from "../types/views";
import { parseDateString } from "../utils/dates";

import { selectColumn, selectNumber } from "./statements";
import { ROUNDS_AT_EVENT, VISIBLE_EVENTS } from "./tables/maintenance-events";

export type LineRow = Omit<SessionLine, "id" | "sessionId">;
type SessionColumns = Pick<Session, "id" | "startedAt" | "location" | "notes">;
export type SessionRow = SessionColumns & { lines: LineRow[] };
export type EventRow = Pick<
  MaintenanceEventWithRounds,
  "id" | "firearmId" | "kind" | "date" | "part" | "cost" | "notes" | "roundsAtEvent"
>;
export type PhotoRow = { firearmId: string; localPath: StoragePath };

type Filter = { condition: string; parameters?: SqlParameters };
type ScopeFilters = Record<"firearms" | "ammoLots" | "sessionLines" | "events", Filter>;

const NO_FILTER: Filter = { condition: "TRUE" };

const buildFirearmFilters = (firearmId: string): ScopeFilters => {
  const parameters = { $firearmId: firearmId };
  return {
    firearms: { condition: "id = $firearmId", parameters },
    ammoLots: {
      condition: "id IN (SELECT lotId FROM sessionLines WHERE firearmId = $firearmId)",
      parameters,
    },
    sessionLines: { condition: "firearmId = $firearmId", parameters },
    events: { condition: "firearmId = $firearmId", parameters },
  };
};

const IN_DATE_RANGE = "BETWEEN $startDate AND $endDate";
const LINE_IN_RANGE = "sessionStartedAt BETWEEN $startTime AND $endTime";

const FIREARM_ACTIVE_IN_RANGE = `
  acquiredOn ${IN_DATE_RANGE} OR dispositionOn ${IN_DATE_RANGE}
  OR id IN (SELECT firearmId FROM sessionLines WHERE ${LINE_IN_RANGE})
  OR id IN (SELECT firearmId FROM maintenanceEvents WHERE deletedAt IS NULL AND date ${IN_DATE_RANGE})`;

const LOT_ACTIVE_IN_RANGE = `
  receivedOn ${IN_DATE_RANGE}
  OR id IN (SELECT lotId FROM sessionLines WHERE ${LINE_IN_RANGE})
  OR id IN (SELECT lotId FROM ammoAdjustments WHERE deletedAt IS NULL AND receivedOn ${IN_DATE_RANGE})`;

const buildDateRangeFilters = (startDate: string, endDate: string): ScopeFilters => {
  const dates = { $startDate: startDate, $endDate: endDate };
  const times = {
    $startTime: parseDateString(startDate).getTime(),
    $endTime: endOfDay(parseDateString(endDate)).getTime(),
  };
  return {
    firearms: { condition: FIREARM_ACTIVE_IN_RANGE, parameters: { ...dates, ...times } },
    ammoLots: { condition: LOT_ACTIVE_IN_RANGE, parameters: { ...dates, ...times } },
    sessionLines: { condition: LINE_IN_RANGE, parameters: times },
    events: { condition: `date ${IN_DATE_RANGE}`, parameters: dates },
  };
};

const buildFilters = (scope: ExportScope): ScopeFilters => {
  switch (scope.kind) {
    case "all":
      return {
        firearms: NO_FILTER,
        ammoLots: NO_FILTER,
        sessionLines: NO_FILTER,
        events: NO_FILTER,
      };
    case "firearm":
      return buildFirearmFilters(scope.firearmId);
    case "dateRange":
      return buildDateRangeFilters(scope.startDate, scope.endDate);
  }
};

export const getIdsInScope = async (
  sql: SqlExecutor,
  scope: ExportScope,
  table: "firearms" | "ammoLots",
): Promise<Set<string>> => {
  const { condition, parameters } = buildFilters(scope)[table];
  const statement = `SELECT id FROM ${table} WHERE deletedAt IS NULL AND (${condition})`;
  return new Set(await selectColumn<string>(sql, statement, parameters));
};

/** Each session holds only its lines that are in `scope`. */
export const listExportedSessions = async (
  sql: SqlExecutor,
  scope: ExportScope,
): Promise<SessionRow[]> => {
  const { condition, parameters } = buildFilters(scope).sessionLines;
  const rows = await sql.selectRows<SessionColumns & { linesJson: string }>(
    `SELECT sessions.id, startedAt, location, notes,
       json_group_array(
         json_object('firearmId', firearmId, 'lotId', lotId, 'caliber', caliber, 'rounds', rounds)
         ORDER BY lineIndex
       ) AS linesJson
     FROM sessions JOIN sessionLines ON sessionId = sessions.id
     WHERE deletedAt IS NULL AND ${condition}
     GROUP BY startedAt, sessions.id
     ORDER BY startedAt, sessions.id`,
    parameters,
  );
  return rows.map(({ id, startedAt, location, notes, linesJson }) => ({
    id,
    startedAt,
    location,
    notes,
    lines: JSON.parse(linesJson) as LineRow[],
  }));
};

export const listEventsInScope = (sql: SqlExecutor, scope: ExportScope): Promise<EventRow[]> => {
  const { condition, parameters } = buildFilters(scope).events;
  return sql.selectRows(
    `SELECT events.id, firearmId, kind, date, part, cost, events.notes,
       ${ROUNDS_AT_EVENT} AS roundsAtEvent
     FROM ${VISIBLE_EVENTS} AND ${condition}
     ORDER BY date, performedAt, events.createdAt`,
    parameters,
  );
};

/** Firearm photos only. */
export const listPhotosInScope = (sql: SqlExecutor, scope: ExportScope): Promise<PhotoRow[]> => {
  const { condition, parameters } = buildFilters(scope).firearms;
  return sql.selectRows(
    `SELECT firearmId, localPath FROM photos
     WHERE deletedAt IS NULL
       AND firearmId IN (SELECT id FROM firearms WHERE deletedAt IS NULL AND (${condition}))
     ORDER BY takenAt`,
    parameters,
  );
};

export const countRecordsInScope = async (
  sql: SqlExecutor,
  scope: ExportScope,
): Promise<ExportCounts> => {
  const { sessionLines, events } = buildFilters(scope);
  return {
    firearmCount: (await getIdsInScope(sql, scope, "firearms")).size,
    lotCount: (await getIdsInScope(sql, scope, "ammoLots")).size,
    sessionCount: await selectNumber(
      sql,
      `SELECT count(DISTINCT sessionId) FROM sessionLines WHERE ${sessionLines.condition}`,
      sessionLines.parameters,
    ),
    eventCount: await selectNumber(
      sql,
      `SELECT count(*) FROM ${VISIBLE_EVENTS} AND ${events.condition}`,
      events.parameters,
    ),
    photoCount: (await listPhotosInScope(sql, scope)).length,
  };
};

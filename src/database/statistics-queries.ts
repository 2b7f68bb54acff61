import type { SqlExecutor, SqlParameters } from "../types/adapters";
import type { Money, Timestamp } from "../types/records";
import type {
  CostsPerRound,
  FirearmIdentity,
  LotUsage,
  SessionSeries,
  StatisticsScope,
} from "../types/statistics";
import type { SessionWithLines, TimeRange } from "../types/views";
import { toDateString } from "../utils/dates";

import { selectColumn, selectRow, toParameters } from "./statements";
import { LOT_COST_PER_ROUND } from "./tables/ammo-lots";
import { VISIBLE_EVENTS } from "./tables/maintenance-events";
import { selectSessions } from "./tables/sessions";

const MATCHES_FIREARM = "($firearmId IS NULL OR firearmId = $firearmId)";
const LINE_IN_SCOPE = `sessionStartedAt >= $start AND sessionStartedAt < $end AND ${MATCHES_FIREARM}`;

const toDateParameters = ({ start, end }: TimeRange): SqlParameters => ({
  $start: toDateString(start),
  $end: toDateString(end),
});

/** Includes the firearms that are no longer owned. */
export const listFirearmIdentities = (sql: SqlExecutor): Promise<FirearmIdentity[]> =>
  sql.selectRows(
    `SELECT id, nickname, make, model, caliber, type, disposition
     FROM firearms WHERE deletedAt IS NULL`,
  );

/** Returns null when the firearm, or with a null `firearmId` the whole log, has no session. */
export const findFirstSessionStart = async (
  sql: SqlExecutor,
  firearmId: string | null,
): Promise<Timestamp | null> => {
  const statement = `SELECT min(sessionStartedAt) FROM sessionLines WHERE ${MATCHES_FIREARM}`;
  const [startedAt] = await selectColumn<Timestamp | null>(sql, statement, {
    $firearmId: firearmId,
  });
  return startedAt ?? null;
};

/** Two JSON arrays leave SQLite in half the time of one row for each session. */
export const getSessionSeries = async (
  sql: SqlExecutor,
  scope: StatisticsScope,
): Promise<SessionSeries> => {
  const row = await selectRow<Record<keyof SessionSeries, string>>(
    sql,
    `SELECT json_group_array(startedAt) AS startTimes, json_group_array(rounds) AS roundCounts
     FROM (
       SELECT sessionStartedAt AS startedAt, sum(rounds) AS rounds
       FROM sessionLines WHERE ${LINE_IN_SCOPE}
       GROUP BY sessionStartedAt, sessionId ORDER BY sessionStartedAt, sessionId
     )`,
    toParameters(scope),
  );
  return {
    startTimes: JSON.parse(row?.startTimes ?? "[]") as number[],
    roundCounts: JSON.parse(row?.roundCounts ?? "[]") as number[],
  };
};

// Without INDEXED BY, SQLite picks the index on the start time and then sorts every line.
export const listLotUsage = (sql: SqlExecutor, scope: StatisticsScope): Promise<LotUsage[]> =>
  sql.selectRows(
    `SELECT firearmId, caliber, sum(rounds) AS rounds,
       (SELECT ${LOT_COST_PER_ROUND} FROM ammoLots WHERE id = sessionLines.lotId) AS costPerRound
     FROM sessionLines INDEXED BY sessionLinesByUsage
     WHERE ${LINE_IN_SCOPE} GROUP BY lotId, firearmId, caliber`,
    toParameters(scope),
  );

/** `rangeIndex` is the index in `ranges` of the range that holds the line. */
export const listLinesByRange = (
  sql: SqlExecutor,
  ranges: TimeRange[],
  firearmId: string | null,
): Promise<{ rangeIndex: number; lotId: string | null; rounds: number }[]> =>
  sql.selectRows(
    `SELECT key AS rangeIndex, lotId, rounds FROM json_each($ranges) CROSS JOIN sessionLines
     WHERE sessionStartedAt >= value ->> 'start' AND sessionStartedAt < value ->> 'end'
       AND ${MATCHES_FIREARM}`,
    { $ranges: JSON.stringify(ranges), $firearmId: firearmId },
  );

/**
 * Returns the subtotal of the priced receipts, and a null if any has no price. A deleted lot that
 * no session used is taken for an entry mistake and left out.
 */
export const listReceiptSubtotals = (
  sql: SqlExecutor,
  range: TimeRange,
): Promise<(Money | null)[]> =>
  selectColumn(
    sql,
    `SELECT sum(totalCost) FROM ammoAdjustments
     WHERE deletedAt IS NULL AND reason = 'received' AND receivedOn >= $start AND receivedOn < $end
       AND lotId IN (
         SELECT id FROM ammoLots
         WHERE deletedAt IS NULL OR EXISTS (SELECT 1 FROM sessionLines WHERE lotId = ammoLots.id)
       )
     GROUP BY totalCost IS NULL`,
    toDateParameters(range),
  );

/** Returns the subtotal of the events with a cost, and a null if any has none. */
export const listMaintenanceSubtotals = (
  sql: SqlExecutor,
  scope: StatisticsScope,
): Promise<(Money | null)[]> =>
  selectColumn(
    sql,
    `SELECT sum(cost) FROM ${VISIBLE_EVENTS} AND date >= $start AND date < $end AND ${MATCHES_FIREARM}
     GROUP BY cost IS NULL`,
    { ...toDateParameters(scope), $firearmId: scope.firearmId },
  );

/** Each session holds all of its lines, also those of other firearms. */
export const listSessionsInScope = (
  sql: SqlExecutor,
  scope: StatisticsScope,
  limit: number,
): Promise<SessionWithLines[]> =>
  selectSessions(sql, `id IN (SELECT sessionId FROM sessionLines WHERE ${LINE_IN_SCOPE})`, {
    ...toParameters(scope),
    $limit: limit,
  });

/** By lot id. Includes deleted lots, so that deleting a lot does not change what a session cost. */
export const getCostsPerRound = async (sql: SqlExecutor): Promise<CostsPerRound> => {
  const rows = await sql.selectRows<{ id: string; costPerRound: number | null }>(
    `SELECT id, ${LOT_COST_PER_ROUND} AS costPerRound FROM ammoLots`,
  );
  return new Map(rows.map((row) => [row.id, row.costPerRound]));
};

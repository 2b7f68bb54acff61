import { getLotName, type LotNameFields } from "../../domain/ammo-lot";
import { type FirearmNameFields, getFirearmName } from "../../domain/firearm";
import type { SqlExecutor } from "../../types/adapters";
import type { FirearmType, SessionLine, Timestamp } from "../../types/records";
import type { MonthlyRounds, NamedSessionLine, TimeRange } from "../../types/views";
import { selectNumber } from "../statements";

export type SessionLineFields = Omit<SessionLine, "sessionId">;

type JoinedFirearm = (FirearmNameFields & { firearmType: FirearmType }) | { firearmType: null };
type JoinedLot = LotNameFields | { brand: null };

export const listNamedLines = async (
  sql: SqlExecutor,
  sessionIds: string[],
): Promise<NamedSessionLine[]> => {
  const rows = await sql.selectRows<SessionLine & JoinedFirearm & JoinedLot>(
    `SELECT sessionLines.id, sessionId, firearmId, lotId, sessionLines.caliber, rounds,
       firearms.type AS firearmType, nickname, make, model, brand, load, grain
     FROM sessionLines
     LEFT JOIN firearms ON firearms.id = firearmId AND firearms.deletedAt IS NULL
     LEFT JOIN ammoLots ON ammoLots.id = lotId AND ammoLots.deletedAt IS NULL
     WHERE sessionId IN (SELECT value FROM json_each($sessionIds))
     ORDER BY sessionId, lineIndex`,
    { $sessionIds: JSON.stringify(sessionIds) },
  );
  return rows.map((row) => ({
    id: row.id,
    sessionId: row.sessionId,
    firearmId: row.firearmId,
    lotId: row.lotId,
    caliber: row.caliber,
    rounds: row.rounds,
    firearmType: row.firearmType,
    firearmName: row.firearmType === null ? null : getFirearmName(row),
    lotName: row.brand === null ? null : getLotName(row),
  }));
};

export const countSessionsByLine = (
  sql: SqlExecutor,
  column: "firearmId" | "lotId",
  id: string,
): Promise<number> =>
  selectNumber(sql, `SELECT count(DISTINCT sessionId) FROM sessionLines WHERE ${column} = $id`, {
    $id: id,
  });

export const sumLotRounds = (
  sql: SqlExecutor,
  lotId: string,
  since: Timestamp = Number.MIN_SAFE_INTEGER,
): Promise<number> =>
  selectNumber(
    sql,
    "SELECT sum(rounds) FROM sessionLines WHERE lotId = $lotId AND sessionStartedAt >= $since",
    { $lotId: lotId, $since: since },
  );

export const sumRoundsByMonth = (sql: SqlExecutor, months: TimeRange[]): Promise<MonthlyRounds[]> =>
  sql.selectRows(
    `SELECT value ->> 'start' AS monthStart,
       (SELECT total(rounds) FROM sessionLines
        WHERE sessionStartedAt >= value ->> 'start' AND sessionStartedAt < value ->> 'end') AS rounds
     FROM json_each($months)`,
    { $months: JSON.stringify(months) },
  );

/** Maps each firearm's id to the lot of its latest tracked line. */
export const getLastUsedLotIds = async (sql: SqlExecutor): Promise<Map<string, string | null>> => {
  const rows = await sql.selectRows<{ id: string; lotId: string | null }>(
    `SELECT id,
       (SELECT lotId FROM sessionLines WHERE firearmId = firearms.id AND lotId IS NOT NULL
        ORDER BY sessionStartedAt DESC LIMIT 1) AS lotId
     FROM firearms WHERE deletedAt IS NULL`,
  );
  return new Map(rows.map((row) => [row.id, row.lotId]));
};

/** The session's row must be written first, because the lines copy its timestamps. */
export const replaceSessionLines = async (
  sql: SqlExecutor,
  sessionId: string,
  lines: SessionLineFields[],
): Promise<void> => {
  await sql.execute("DELETE FROM sessionLines WHERE sessionId = $id", { $id: sessionId });
  await sql.execute(
    `INSERT INTO sessionLines
       (sessionId, lineIndex, id, firearmId, lotId, caliber, rounds, sessionStartedAt, sessionCreatedAt)
     SELECT sessions.id, key, value ->> 'id', value ->> 'firearmId', value ->> 'lotId',
       value ->> 'caliber', value ->> 'rounds', startedAt, createdAt
     FROM sessions, json_each($lines)
     WHERE sessions.id = $id`,
    { $id: sessionId, $lines: JSON.stringify(lines) },
  );
};

import type { SqlExecutor, SqlParameters } from "../../types/adapters";
import type { Session, SessionFields } from "../../types/records";
import type { SessionWithLines } from "../../types/views";
import { groupBy, removeDuplicates } from "../../utils/collections";
import { markRecordDeleted, type RecordWrite, updateRecord, upsertRecord } from "../record-writes";
import { selectColumn, selectNumber } from "../statements";

import { listNamedLines } from "./session-lines";

const RECENT_SESSION_COUNT = 200;

export const selectSessions = async (
  sql: SqlExecutor,
  condition: string,
  parameters: SqlParameters & { $limit: number },
): Promise<SessionWithLines[]> => {
  const sessions = await sql.selectRows<Session & { photoCount: number }>(
    `SELECT *,
       (SELECT count(*) FROM photos WHERE sessionId = sessions.id AND deletedAt IS NULL) AS photoCount
     FROM sessions WHERE ${condition} ORDER BY startedAt DESC, id DESC LIMIT $limit`,
    parameters,
  );
  const sessionIds = sessions.map((session) => session.id);
  const linesBySession = groupBy(await listNamedLines(sql, sessionIds), (line) => line.sessionId);
  return sessions.map((session) => ({ ...session, lines: linesBySession.get(session.id) ?? [] }));
};

export const listSessions = (sql: SqlExecutor, limit: number): Promise<SessionWithLines[]> =>
  selectSessions(sql, "deletedAt IS NULL", { $limit: limit });

/** Each session holds only its lines whose `column` equals `id`. */
export const listSessionsByLine = async (
  sql: SqlExecutor,
  column: "firearmId" | "lotId",
  id: string,
  limit: number,
): Promise<SessionWithLines[]> => {
  const sessions = await selectSessions(
    sql,
    `id IN (SELECT sessionId FROM sessionLines WHERE ${column} = $id)`,
    { $id: id, $limit: limit },
  );
  return sessions.map((session) => ({
    ...session,
    lines: session.lines.filter((line) => line[column] === id),
  }));
};

export const findSession = async (
  sql: SqlExecutor,
  id: string,
): Promise<SessionWithLines | null> => {
  const [session] = await selectSessions(sql, "id = $id AND deletedAt IS NULL", {
    $id: id,
    $limit: 1,
  });
  return session ?? null;
};

export const countSessions = (sql: SqlExecutor): Promise<number> =>
  selectNumber(sql, "SELECT count(*) FROM sessions WHERE deletedAt IS NULL");

export const listRecentLocations = async (sql: SqlExecutor): Promise<string[]> =>
  removeDuplicates(
    await selectColumn<string>(
      sql,
      `SELECT location FROM sessions WHERE deletedAt IS NULL AND location IS NOT NULL
       ORDER BY startedAt DESC LIMIT ${RECENT_SESSION_COUNT}`,
    ),
  );

export const upsertSession = (
  sql: SqlExecutor,
  write: RecordWrite,
  fields: SessionFields,
): Promise<void> => upsertRecord(sql, "sessions", write, fields);

/** Unlike `upsertSession`, marks the session as changed even when `fields` are the same. */
export const updateSession = (
  sql: SqlExecutor,
  write: RecordWrite,
  fields: SessionFields,
): Promise<void> => updateRecord(sql, "sessions", write, fields);

export const markSessionDeleted = (sql: SqlExecutor, write: RecordWrite): Promise<void> =>
  markRecordDeleted(sql, "sessions", write, { location: null, notes: "" });

import type { RecordWrite } from "../../database/record-writes";
import { updateDeductionTimes, upsertAdjustment } from "../../database/tables/ammo-adjustments";
import { replaceSessionLines } from "../../database/tables/session-lines";
import {
  findSession,
  markSessionDeleted,
  updateSession,
  upsertSession,
} from "../../database/tables/sessions";
import { assertSessionStartAllowed } from "../../domain/date-rules";
import { getStockDeltas } from "../../domain/inventory";
import type { SqlExecutor } from "../../types/adapters";
import type { CryptoAdapter } from "../../types/crypto";
import type { SessionInput, SessionLineInput } from "../../validation/session-form";

import { validateLines } from "./validate-lines";

type StockChange = { deltas: Map<string, number>; reason: "session" | "sessionEdit" };

const writeAdjustments = async (
  sql: SqlExecutor,
  { id: sessionId, now }: RecordWrite,
  { deltas, reason }: StockChange,
  crypto: CryptoAdapter,
): Promise<void> => {
  for (const [lotId, delta] of deltas) {
    const write = { id: crypto.createUuid(), now };
    await upsertAdjustment(sql, write, { lotId, delta, reason, sessionId, at: now });
  }
};

const serializeLines = (lines: SessionLineInput[]): string =>
  JSON.stringify(lines, ["id", "firearmId", "lotId", "rounds"]);

/** Writing the same input again changes no count, so a repeated save is harmless. */
export const writeSession = async (
  sql: SqlExecutor,
  write: RecordWrite,
  { lines, ...fields }: Omit<SessionInput, "photos">,
  crypto: CryptoAdapter,
): Promise<void> => {
  assertSessionStartAllowed(fields.startedAt, write.now);
  const saved = await findSession(sql, write.id);
  const savedLines = saved?.lines ?? [];
  const validatedLines = await validateLines(sql, lines, savedLines);

  if (saved && serializeLines(savedLines) !== serializeLines(lines)) {
    await updateSession(sql, write, fields);
  } else {
    await upsertSession(sql, write, fields);
  }
  await replaceSessionLines(sql, write.id, validatedLines);
  const deltas = getStockDeltas(savedLines, lines);
  await writeAdjustments(sql, write, { deltas, reason: saved ? "sessionEdit" : "session" }, crypto);
  await updateDeductionTimes(sql, write.id, fields.startedAt);
};

export const writeSessionDeletion = async (
  sql: SqlExecutor,
  write: RecordWrite,
  crypto: CryptoAdapter,
): Promise<void> => {
  const savedLines = (await findSession(sql, write.id))?.lines ?? [];
  await markSessionDeleted(sql, write);
  await replaceSessionLines(sql, write.id, []);
  const deltas = getStockDeltas(savedLines, []);
  await writeAdjustments(sql, write, { deltas, reason: "sessionEdit" }, crypto);
};

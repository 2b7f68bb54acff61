import type { RecordWrite } from "../../database/record-writes";
import { findFirearm, upsertFirearm } from "../../database/tables/firearms";
import { isSameCaliber, normalizeCaliber } from "../../domain/caliber";
import { assertNotInFuture } from "../../domain/date-rules";
import type { SqlExecutor } from "../../types/adapters";
import { removeDuplicates } from "../../utils/collections";
import type { FirearmInput } from "../../validation/firearm-form";

export const writeFirearm = async (
  sql: SqlExecutor,
  write: RecordWrite,
  input: Omit<FirearmInput, "photos">,
): Promise<void> => {
  const saved = await findFirearm(sql, write.id);
  assertNotInFuture(
    { field: "acquiredOn", date: input.acquiredOn, savedDate: saved?.acquiredOn },
    write.now,
  );
  await upsertFirearm(sql, write, {
    ...input,
    caliber: normalizeCaliber(input.caliber),
    additionalCalibers: removeDuplicates(input.additionalCalibers.map(normalizeCaliber)).filter(
      (caliber) => !isSameCaliber(caliber, input.caliber),
    ),
  });
};

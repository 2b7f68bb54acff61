import { findAmmoLot } from "../../database/tables/ammo-lots";
import { findFirearm } from "../../database/tables/firearms";
import type { SessionLineFields } from "../../database/tables/session-lines";
import { acceptsCaliber } from "../../domain/firearm";
import { exceedsStock, formatShortage, getStockDeltas } from "../../domain/inventory";
import type { SqlExecutor } from "../../types/adapters";
import type { SessionLine } from "../../types/records";
import { UserFacingError } from "../../utils/errors";
import type { SessionLineInput } from "../../validation/session-form";

const resolveLineCaliber = async (
  sql: SqlExecutor,
  { firearmId, lotId }: SessionLineInput,
  lineIndex: number,
): Promise<string> => {
  const firearm = await findFirearm(sql, firearmId);
  if (!firearm) {
    throw new UserFacingError(`firearmId=${firearmId} is missing or deleted`, {
      field: `lines.${lineIndex}.firearmId`,
      userMessage: "This firearm was deleted. Choose another.",
    });
  }
  if (lotId === null) {
    return firearm.caliber;
  }

  const field = `lines.${lineIndex}.lotId`;
  const lot = await findAmmoLot(sql, lotId);
  if (!lot) {
    throw new UserFacingError(`lotId=${lotId} is missing or deleted`, {
      field,
      userMessage: "This lot was deleted. Choose another.",
    });
  }
  if (!acceptsCaliber(firearm, lot.caliber)) {
    throw new UserFacingError(
      `lotId=${lotId} has caliber=${lot.caliber}, firearmId=${firearmId} has caliber=${firearm.caliber}`,
      { field, userMessage: `This lot is ${lot.caliber}, but the firearm is ${firearm.caliber}` },
    );
  }
  return lot.caliber;
};

const assertStockAvailable = async (
  sql: SqlExecutor,
  lines: SessionLineInput[],
  savedLines: SessionLine[],
): Promise<void> => {
  for (const [lotId, delta] of getStockDeltas(savedLines, lines)) {
    const lot = await findAmmoLot(sql, lotId);
    if (lot && exceedsStock(lot.balance, delta)) {
      const lineIndex = lines.map((line) => line.lotId).lastIndexOf(lotId);
      throw new UserFacingError(
        `lotId=${lotId} has quantityOnHand=${lot.quantityOnHand}, requested rounds=${-delta}`,
        { field: `lines.${lineIndex}.rounds`, userMessage: formatShortage(lot.balance) },
      );
    }
  }
};

/**
 * Checks calibers and stock, and returns the lines to store. A line that keeps its firearm and lot
 * skips the caliber check, so old sessions stay editable after either is corrected or deleted.
 */
export const validateLines = async (
  sql: SqlExecutor,
  lines: SessionLineInput[],
  savedLines: SessionLine[],
): Promise<SessionLineFields[]> => {
  const validatedLines: SessionLineFields[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    const unchangedLine = savedLines.find(
      ({ id, firearmId, lotId }) =>
        id === line.id && firearmId === line.firearmId && lotId === line.lotId,
    );
    const caliber = unchangedLine?.caliber ?? (await resolveLineCaliber(sql, line, lineIndex));
    validatedLines.push({ ...line, caliber });
  }
  await assertStockAvailable(sql, lines, savedLines);
  return validatedLines;
};

import { UserFacingError } from "../../utils/errors";
import { formatCount } from "../../utils/format-number";

export const IMPORT_LIMITS = { megabytes: 5, rows: 10_000, columns: 200 } as const;

const MAX_BYTE_COUNT = IMPORT_LIMITS.megabytes * 1024 * 1024;
const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;

export const SAVE_AS_CSV_ADVICE =
  'In your spreadsheet app, save or export it as "CSV UTF-8", then choose that file.';

export const createFileError = (message: string, userMessage: string): UserFacingError =>
  new UserFacingError(message, { userMessage });

/** Runs before the file is read. */
export const assertFileSupported = (fileName: string, byteCount: number): void => {
  if (/\.zip$/i.test(fileName)) {
    throw createFileError(
      `fileName=${fileName} is a zip archive`,
      "This is a zip archive. Open it in your Files app to unpack it, then choose firearms.csv or ammunition.csv.",
    );
  }
  if (WORKBOOK_EXTENSION.test(fileName)) {
    throw createFileError(
      `fileName=${fileName} is a workbook`,
      `This is a workbook, not a CSV file. ${SAVE_AS_CSV_ADVICE}`,
    );
  }
  if (byteCount > MAX_BYTE_COUNT) {
    throw createFileError(
      `byteCount=${byteCount} exceeds the limit=${MAX_BYTE_COUNT}`,
      `This file is larger than ${IMPORT_LIMITS.megabytes} MB. Split it into smaller files.`,
    );
  }
};

const LIMIT_ADVICE = {
  rows: "Split it into smaller files.",
  columns: "Delete the columns you don't need.",
};

export const assertWithinLimit = (dimension: "rows" | "columns", count: number): void => {
  const limit = IMPORT_LIMITS[dimension];
  if (count > limit) {
    throw createFileError(
      `${dimension}=${count} exceeds the limit=${limit}`,
      `This file has more than ${formatCount(limit)} ${dimension}. ${LIMIT_ADVICE[dimension]}`,
    );
  }
};

import type { z } from "zod";

import { assertNotInFuture } from "../../domain/date-rules";
import type { DateString, Timestamp } from "../../types/records";
import { getUserMessage } from "../../utils/errors";
import { truncateText } from "../../utils/format-text";

import { isAmbiguousDate, parseDateCell } from "./date-cells";
import { getFieldLabel, type ImportField } from "./import-fields";
import type { ImportSettings } from "./import-settings";
import type { TableRow } from "./parse-table";

// "$ -" is how an accounting format shows an empty amount.
const PLACEHOLDER = /^(?:(?:[$€£] *)?[-–—?]+|n\/?a|none|null|unknown|tbd)$/i;
const MAX_QUOTED_LENGTH = 30;

/** Reads the cells of one row by field, and collects what is wrong with them in `messages`. */
export const createRowReader = (
  { cells }: TableRow,
  { kind, fields, dateOrder }: ImportSettings,
  now: Timestamp,
) => {
  const messages: string[] = [];

  const getText = (field: ImportField): string => cells[fields.indexOf(field)] ?? "";

  /** For a number, date or keyword: a placeholder such as "n/a" counts as empty. */
  const getValue = (field: ImportField): string => {
    const text = getText(field);
    return text === "" || PLACEHOLDER.test(text) ? "" : text.normalize("NFKC");
  };

  const reportProblem = (message: string): null => {
    messages.push(message);
    return null;
  };

  const reportCell = (field: ImportField, cause: string): null => {
    const excerpt = truncateText(getText(field), MAX_QUOTED_LENGTH);
    return reportProblem(`${getFieldLabel(kind, field)} "${excerpt}" ${cause}`);
  };

  const readDate = (field: ImportField): DateString | null => {
    const text = getValue(field);
    if (text === "") {
      return null;
    }
    const readings = parseDateCell(text, new Date(now).getFullYear());
    let date = readings.monthFirst ?? readings.dayFirst;
    if (isAmbiguousDate(readings)) {
      if (!dateOrder) {
        return reportCell(field, "could have the day or the month first");
      }
      date = readings[dateOrder];
    }
    if (!date) {
      return reportCell(field, "must be a full date, such as 2024-03-27");
    }
    try {
      assertNotInFuture({ field, date }, now);
      return date;
    } catch (error) {
      return reportProblem(getUserMessage(error, "Enter a valid date"));
    }
  };

  const validateValues = <Schema extends z.ZodType>(
    schema: Schema,
    values: z.input<Schema>,
  ): z.output<Schema> | null => {
    const result = schema.safeParse(values);
    result.error?.issues.forEach(({ message }) => reportProblem(message));
    return result.data ?? null;
  };

  return {
    messages,
    hasColumn: (field: ImportField): boolean => fields.includes(field),
    getText,
    getValue,
    readDate,
    validateValues,
    reportProblem,
    reportCell,
  };
};

export type RowReader = ReturnType<typeof createRowReader>;

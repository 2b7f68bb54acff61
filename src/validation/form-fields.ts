import { z } from "zod";

import type { PhotoFields } from "../types/records";
import { formatCount } from "../utils/format-number";
import { parseMoney } from "../utils/money";
import { parseWholeNumber } from "../utils/parse-number";

import { LIMITS } from "./limits";

type NumberRange = { min: number; max: number };

const createTextSchema = (label: string, maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength, `${label} can be up to ${formatCount(maxLength)} characters`);

export const createRequiredTextSchema = (label: string, maxLength: number = LIMITS.textLength) =>
  createTextSchema(label, maxLength).min(1, `${label} is required`);

export const createOptionalTextSchema = (label: string, maxLength: number = LIMITS.textLength) =>
  createTextSchema(label, maxLength).transform((text) => text || null);

export const createRequiredCountSchema = (label: string, { min, max }: NumberRange) =>
  z
    .string()
    .trim()
    .min(1, `Enter the ${label.toLowerCase()}`)
    .transform(parseWholeNumber)
    .pipe(
      z
        .number(`${label} must be a whole number`)
        .min(min, `${label} must be at least ${formatCount(min)}`)
        .max(max, `${label} can be at most ${formatCount(max)}`),
    );

/** Parses blank text as null, and other text with `schema`. */
const allowBlank = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());

export const createOptionalCountSchema = (label: string, range: NumberRange) =>
  allowBlank(createRequiredCountSchema(label, range));

/** An empty amount stays null: it was not recorded, which is not the same as 0. */
export const createMoneySchema = (label: string) =>
  allowBlank(
    z
      .string()
      .transform(parseMoney)
      .pipe(
        z
          .number(`${label} must be an amount, such as 19.99`)
          .max(LIMITS.amount * 100, `${label} can be at most ${formatCount(LIMITS.amount)}`),
      ),
  );

export const notesSchema = createTextSchema("Notes", LIMITS.notesLength);

export const caliberSchema = createRequiredTextSchema("Caliber", LIMITS.nameLength);

export const dateSchema = z.iso.date("Enter a valid date");

export const photosSchema = z
  .array(z.custom<PhotoFields>())
  .max(LIMITS.photos, `Keep up to ${LIMITS.photos} photos`);

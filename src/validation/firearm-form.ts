import { z } from "zod";

import { DISPOSITIONS, FIREARM_TYPES } from "../types/records";

import {
  caliberSchema,
  createMoneySchema,
  createOptionalCountSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  notesSchema,
  photosSchema,
} from "./form-fields";
import { LIMITS } from "./limits";

export const firearmFormSchema = z.object({
  make: createRequiredTextSchema("Make", LIMITS.nameLength),
  model: createRequiredTextSchema("Model", LIMITS.nameLength),
  caliber: caliberSchema,
  type: z.enum(FIREARM_TYPES),
  nickname: createOptionalTextSchema("Nickname"),
  serial: createOptionalTextSchema("Serial", LIMITS.serialLength),
  acquiredOn: dateSchema.nullable(),
  startingRounds: createOptionalCountSchema("Starting round count", {
    min: 0,
    max: LIMITS.quantity,
  }).transform((rounds) => rounds ?? 0),
  additionalCalibers: z
    .array(z.string())
    .refine(
      (calibers) => calibers.every((caliber) => caliberSchema.safeParse(caliber).success),
      `A caliber can be up to ${LIMITS.nameLength} characters`,
    ),
  notes: notesSchema,
  purchasePrice: createMoneySchema("Purchase price"),
  currentValue: createMoneySchema("Current value"),
  photos: photosSchema,
});

export type FirearmFormValues = z.input<typeof firearmFormSchema>;
export type FirearmInput = z.output<typeof firearmFormSchema>;

export const dispositionFormSchema = z.object({
  disposition: z.enum(DISPOSITIONS),
  dispositionOn: dateSchema,
  dispositionNote: notesSchema,
});

export type DispositionInput = z.output<typeof dispositionFormSchema>;

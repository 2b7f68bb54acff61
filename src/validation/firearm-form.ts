import { z } from "zod";

import { FIREARM_TYPES } from "../types/records";

import {
  caliberSchema,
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
  photos: photosSchema,
});

export type FirearmFormValues = z.input<typeof firearmFormSchema>;
export type FirearmInput = z.output<typeof firearmFormSchema>;

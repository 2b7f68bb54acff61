import { z } from "zod";

import {
  createOptionalTextSchema,
  createRequiredCountSchema,
  notesSchema,
  photosSchema,
} from "./form-fields";
import { LIMITS } from "./limits";

/** The value of a line's `firearmId` or `lotId` before the owner has chosen one. */
export const UNSELECTED = "";

const sessionLineSchema = z.object({
  id: z.string(),
  firearmId: z.string().min(1, "Choose a firearm"),
  lotId: z.string().min(1, "Choose ammunition, or no tracked lot").nullable(),
  rounds: createRequiredCountSchema("Rounds", { min: 1, max: LIMITS.lineRounds }),
});

export const sessionFormSchema = z.object({
  startedAt: z.number(),
  location: createOptionalTextSchema("Location"),
  lines: z
    .array(sessionLineSchema)
    .min(1, "Add at least one firearm")
    .max(LIMITS.sessionLines, `A session can have up to ${LIMITS.sessionLines} lines`),
  photos: photosSchema,
  notes: notesSchema,
});

export type SessionFormValues = z.input<typeof sessionFormSchema>;
export type SessionLineValues = z.input<typeof sessionLineSchema>;
export type SessionInput = z.output<typeof sessionFormSchema>;
export type SessionLineInput = z.output<typeof sessionLineSchema>;

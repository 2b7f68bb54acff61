import { z } from "zod";

import { MAINTENANCE_KINDS, type MaintenanceKind } from "../types/records";

import {
  createMoneySchema,
  createOptionalCountSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  notesSchema,
} from "./form-fields";
import { LIMITS } from "./limits";

/** The part field is hidden for other kinds, but may still hold text. */
const clearUnusedPart = <Work extends { kind: MaintenanceKind; part: string | null }>(
  work: Work,
): Work => (work.kind === "partReplacement" ? work : { ...work, part: null });

export const maintenanceFormSchema = z
  .object({
    firearmId: z.string().min(1, "Choose a firearm"),
    kind: z.enum(MAINTENANCE_KINDS),
    part: createOptionalTextSchema("Part name"),
    date: dateSchema,
    /** `HH:mm`, or null for the default. */
    time: z.iso.time().nullable(),
    skippedReminderIds: z.array(z.string()),
    cost: createMoneySchema("Cost"),
    notes: notesSchema,
  })
  .refine(({ kind, part }) => kind !== "partReplacement" || part !== null, {
    path: ["part"],
    message: "Part name is required",
  })
  .transform(clearUnusedPart);

export type MaintenanceFormValues = z.input<typeof maintenanceFormSchema>;
export type MaintenanceInput = z.output<typeof maintenanceFormSchema>;

export const reminderFormSchema = z
  .object({
    firearmId: z.string(),
    catalogId: z.string().nullable(),
    title: createRequiredTextSchema("Title"),
    kind: z.enum(MAINTENANCE_KINDS),
    part: createOptionalTextSchema("Part name"),
    everyRounds: createOptionalCountSchema("Rounds", { min: 1, max: LIMITS.quantity }),
    everyDays: createOptionalCountSchema("Days", { min: 1, max: LIMITS.intervalDays }),
    active: z.boolean(),
  })
  .refine(({ everyRounds, everyDays }) => everyRounds !== null || everyDays !== null, {
    path: ["everyRounds"],
    message: "Enter rounds, days or both",
  })
  .transform(clearUnusedPart);

export type ReminderFormValues = z.input<typeof reminderFormSchema>;
export type ReminderInput = z.output<typeof reminderFormSchema>;

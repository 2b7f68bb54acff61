import { z } from "zod";

import { EXPORT_FORMATS, type ExportRequest } from "../types/export";

import { dateSchema } from "./form-fields";

// The form keeps the fields of every kind of scope, so switching kinds loses no choice.
const scopeFieldsSchema = z.object({
  kind: z.enum(["all", "firearm", "dateRange"]),
  firearmId: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
});

export const exportFormSchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  scope: scopeFieldsSchema
    .refine(({ kind, firearmId }) => kind !== "firearm" || firearmId !== "", {
      path: ["firearmId"],
      error: "Choose a firearm",
    })
    .refine(({ kind, startDate, endDate }) => kind !== "dateRange" || startDate <= endDate, {
      path: ["endDate"],
      error: "The last day can't be before the first",
    }),
  includesSerials: z.boolean(),
  includesPhotos: z.boolean(),
}) satisfies z.ZodType<ExportRequest>;

export type ExportFormValues = z.output<typeof exportFormSchema>;

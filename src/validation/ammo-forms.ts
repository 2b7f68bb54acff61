import { z } from "zod";

import {
  caliberSchema,
  createOptionalCountSchema,
  createOptionalTextSchema,
  createRequiredCountSchema,
  createRequiredTextSchema,
  dateSchema,
  notesSchema,
} from "./form-fields";
import { LIMITS } from "./limits";

export const ammoLotFormSchema = z.object({
  caliber: caliberSchema,
  brand: createRequiredTextSchema("Brand"),
  quantity: createRequiredCountSchema("Quantity", { min: 0, max: LIMITS.quantity }),
  receivedOn: dateSchema,
  load: createOptionalTextSchema("Product or load"),
  grain: createOptionalCountSchema("Bullet weight", { min: 1, max: LIMITS.grain }),
  notes: notesSchema,
});

export type AmmoLotFormValues = z.input<typeof ammoLotFormSchema>;
export type AmmoLotInput = z.output<typeof ammoLotFormSchema>;

export const receiptFormSchema = z.object({
  quantity: createRequiredCountSchema("Quantity", { min: 1, max: LIMITS.quantity }),
  receivedOn: dateSchema,
});

export type ReceiptInput = z.output<typeof receiptFormSchema>;

export const recountFormSchema = z.object({
  quantity: createRequiredCountSchema("Rounds counted", { min: 0, max: LIMITS.quantity }),
});

export type RecountInput = z.output<typeof recountFormSchema>;

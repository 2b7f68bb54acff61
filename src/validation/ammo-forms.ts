import { z } from "zod";

import {
  caliberSchema,
  createMoneySchema,
  createOptionalCountSchema,
  createOptionalTextSchema,
  createRequiredCountSchema,
  createRequiredTextSchema,
  dateSchema,
  notesSchema,
} from "./form-fields";
import { LIMITS } from "./limits";

export const ammoLotFormSchema = z
  .object({
    caliber: caliberSchema,
    brand: createRequiredTextSchema("Brand"),
    quantity: createRequiredCountSchema("Quantity", { min: 0, max: LIMITS.quantity }),
    receivedOn: dateSchema,
    load: createOptionalTextSchema("Product or load"),
    grain: createOptionalCountSchema("Bullet weight", { min: 1, max: LIMITS.grain }),
    totalCost: createMoneySchema("Price paid"),
    lowStockThreshold: createOptionalCountSchema("Warning level", { min: 1, max: LIMITS.quantity }),
    notes: notesSchema,
  })
  .refine(({ quantity, totalCost }) => quantity !== 0 || totalCost === null, {
    path: ["totalCost"],
    message: "A price needs a quantity above 0",
  });

export type AmmoLotInput = z.output<typeof ammoLotFormSchema>;

export const receiptFormSchema = z.object({
  quantity: createRequiredCountSchema("Quantity", { min: 1, max: LIMITS.quantity }),
  receivedOn: dateSchema,
  totalCost: createMoneySchema("Price paid"),
});

export type ReceiptInput = z.output<typeof receiptFormSchema>;

export const recountFormSchema = z.object({
  quantity: createRequiredCountSchema("Rounds counted", { min: 0, max: LIMITS.quantity }),
});

export type RecountInput = z.output<typeof recountFormSchema>;

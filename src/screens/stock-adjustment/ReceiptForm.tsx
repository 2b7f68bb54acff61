import { useState } from "react";
import { Watch } from "react-hook-form";
import { Keyboard } from "react-native";

import { DateField, FormScreen, MoneyField, QuantityField } from "../../components";
import { useNow } from "../../hooks/use-now";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import { toDateString } from "../../utils/dates";
import { formatRounds } from "../../utils/format-number";
import { formatPlainAmount } from "../../utils/money";
import { parseWholeNumber } from "../../utils/parse-number";
import { receiptFormSchema } from "../../validation/ammo-forms";

import type { AdjustmentFormProps } from "./adjustment-form-props";
import { describeDeletion } from "./describe-deletion";
import { LotPreview } from "./LotPreview";

export const ReceiptForm = ({ title, adjustmentKey, data, onDone }: AdjustmentFormProps) => {
  const receipt = data.adjustment;
  const { stock } = useServices();
  const now = useNow();
  // Android sends no event for a keyboard that stays open, which would then cover Save.
  const [hasAutoFocus] = useState(() => !receipt && !Keyboard.isVisible());
  const form = useSchemaForm(receiptFormSchema, () => ({
    quantity: String(receipt?.delta ?? ""),
    receivedOn: receipt?.receivedOn ?? toDateString(now),
    totalCost: formatPlainAmount(receipt?.totalCost),
  }));

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel="Save receipt"
      onSave={(input) => stock.saveReceipt(adjustmentKey, input)}
      onSaved={({ quantityOnHand }) =>
        onDone(`Receipt saved. ${formatRounds(quantityOnHand)} on hand.`)
      }
      deletion={
        receipt && {
          label: "Delete receipt",
          question: "Delete this receipt?",
          consequence: describeDeletion(data),
          onDelete: () => stock.deleteAdjustment(adjustmentKey),
          onDeleted: () => onDone("Receipt deleted."),
        }
      }
    >
      <Watch
        control={form.control}
        name={["quantity", "receivedOn"]}
        render={([text, receivedOn]) => (
          <LotPreview data={data} delta={parseWholeNumber(text)} receivedOn={receivedOn} />
        )}
      />
      <QuantityField form={form} name="quantity" label="Quantity" autoFocus={hasAutoFocus} />
      <DateField form={form} name="receivedOn" label="Date received" />
      <MoneyField
        form={form}
        name="totalCost"
        label="Price paid"
        placeholder="Optional"
        unit={data.currency}
        hint="For the whole quantity above."
      />
    </FormScreen>
  );
};

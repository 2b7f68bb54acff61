import { Watch } from "react-hook-form";

import { CountField, FormScreen } from "../../components";
import { getRecountDelta } from "../../domain/recounts";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import { formatRounds } from "../../utils/format-number";
import { parseWholeNumber } from "../../utils/parse-number";
import { recountFormSchema } from "../../validation/ammo-forms";

import type { AdjustmentFormProps } from "./adjustment-form-props";
import { describeDeletion } from "./describe-deletion";
import { LotPreview } from "./LotPreview";

export const RecountForm = ({ title, adjustmentKey, data, onDone }: AdjustmentFormProps) => {
  const { lot, adjustment: recount } = data;
  const { stock } = useServices();
  const form = useSchemaForm(recountFormSchema, () => ({
    quantity: String(recount?.countedQuantity ?? ""),
  }));

  const getDelta = (text: string) => {
    const quantity = parseWholeNumber(text);
    return quantity === null ? null : getRecountDelta(lot, recount, quantity);
  };

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel="Save recount"
      onSave={(input) => stock.saveRecount(adjustmentKey, input)}
      onSaved={({ quantityOnHand }) =>
        onDone(`Recount saved. ${formatRounds(quantityOnHand)} on hand.`)
      }
      deletion={
        recount && {
          label: "Delete recount",
          question: "Delete this recount?",
          consequence: describeDeletion(data),
          onDelete: () => stock.deleteAdjustment(adjustmentKey),
          onDeleted: () => onDone("Recount deleted."),
        }
      }
    >
      <Watch
        control={form.control}
        name="quantity"
        render={(text) => <LotPreview data={data} delta={getDelta(text)} />}
      />
      <CountField
        form={form}
        name="quantity"
        label="Rounds counted"
        unit="rounds"
        isLarge
        autoFocus={!recount}
        hint="Enter what is really on the shelf. The difference goes into the adjustment log."
      />
    </FormScreen>
  );
};

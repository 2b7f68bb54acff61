import { useState } from "react";
import type { FieldValues, PathValue } from "react-hook-form";

import { dismissOverlay, openOverlay } from "../../hooks/overlay-store";
import { setFieldValue } from "../../hooks/use-schema-form";
import { formatCount } from "../../utils/format-number";
import { parseWholeNumber } from "../../utils/parse-number";
import { Button } from "../button/Button";
import { Dialog } from "../dialog/Dialog";
import { DialogField } from "../dialog/DialogField";

import { CountField } from "./text-fields";
import type { TextFieldProps } from "./TextField";

type FactorProps = { label: string; value: string; onChangeText: (text: string) => void };

const FactorInput = ({ label, value, onChangeText }: FactorProps) => {
  const isInvalid = value.trim() !== "" && parseWholeNumber(value) === null;

  return (
    <DialogField
      label={label}
      error={isInvalid ? `${label} must be a whole number` : undefined}
      value={value}
      onChangeText={onChangeText}
      isLarge
      keyboardType="number-pad"
      selectTextOnFocus
    />
  );
};

const BoxDialog = ({ onDone }: { onDone: (quantity: number) => void }) => {
  const [boxCount, setBoxCount] = useState("");
  const [boxSize, setBoxSize] = useState("50");
  const quantity = (parseWholeNumber(boxCount) ?? 0) * (parseWholeNumber(boxSize) ?? 0);

  return (
    <Dialog
      title="Count by boxes"
      actions={
        <>
          <Button variant="outlined" label="Cancel" onPress={dismissOverlay} className="grow" />
          <Button
            label={quantity > 0 ? `Use ${formatCount(quantity)}` : "Use"}
            isDisabled={quantity === 0}
            onPress={() => onDone(quantity)}
            className="grow"
          />
        </>
      }
    >
      <FactorInput label="Boxes" value={boxCount} onChangeText={setBoxCount} />
      <FactorInput label="Rounds per box" value={boxSize} onChangeText={setBoxSize} />
    </Dialog>
  );
};

/** A number of rounds, typed directly or as boxes times rounds per box. */
export const QuantityField = <Values extends FieldValues, Input>(
  props: TextFieldProps<Values, Input>,
) => {
  const { form, name } = props;

  const countByBoxes = async () => {
    const quantity = await openOverlay<number>((close) => <BoxDialog onDone={close} />);
    if (quantity !== undefined) {
      setFieldValue(form, name, String(quantity) as PathValue<Values, typeof name>);
    }
  };

  return (
    <CountField
      unit="rounds"
      isLarge
      trailing={
        <Button
          variant="plain"
          label="Boxes"
          accessibilityLabel="Count by boxes"
          onPress={countByBoxes}
          className="border-l border-outline"
        />
      }
      {...props}
    />
  );
};

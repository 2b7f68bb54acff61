import type { ReactNode } from "react";
import { type FieldPath, type FieldValues, useController } from "react-hook-form";

import type { Form } from "../../hooks/use-schema-form";
import { TextBox, type TextBoxProps } from "../text-box/TextBox";

import { FieldFrame, type FieldLabelProps } from "./FieldFrame";
import { useFieldReveal } from "./FormScrollView";

export type FieldProps<Values extends FieldValues, Input> = FieldLabelProps & {
  form: Form<Values, Input>;
  name: FieldPath<Values>;
};

export type TextFieldProps<Values extends FieldValues, Input> = FieldProps<Values, Input> &
  Omit<TextBoxProps, "value" | "ref"> & {
    /** The field that the return key moves to. */
    nextName?: FieldPath<Values>;
    footer?: ReactNode;
  };

export const TextField = <Values extends FieldValues, Input>({
  form,
  name,
  nextName,
  label,
  isLabelHidden,
  hint,
  footer,
  onChangeText,
  onFocus,
  ...textBoxProps
}: TextFieldProps<Values, Input>) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [frameRef, revealField] = useFieldReveal();

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error?.message}
      footer={footer}
    >
      <TextBox
        ref={ref}
        aria-label={label}
        value={value}
        isInvalid={error !== undefined}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onFocus={() => {
          revealField();
          onFocus?.();
        }}
        onBlur={onBlur}
        returnKeyType={nextName ? "next" : "done"}
        submitBehavior={nextName && "submit"}
        onSubmitEditing={nextName && (() => form.setFocus(nextName))}
        {...textBoxProps}
      />
    </FieldFrame>
  );
};

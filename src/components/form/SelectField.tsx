import { type ReactNode, useImperativeHandle } from "react";
import { type FieldPath, type FieldValues, useController } from "react-hook-form";
import { Pressable, View } from "react-native";

import type { Form } from "../../hooks/use-schema-form";
import { AppText } from "../app-text/AppText";
import { IconButton } from "../button/IconButton";
import { Icon } from "../icon/Icon";

import { FieldFrame } from "./FieldFrame";
import { useFieldReveal } from "./FormScrollView";
import type { FieldProps } from "./TextField";

/** Binds a control that has no text input. Submitting scrolls to it when it has the first error. */
export const useSelectController = <
  Values extends FieldValues,
  Input,
  Name extends FieldPath<Values>,
>(
  form: Form<Values, Input>,
  name: Name,
) => {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [frameRef, revealField] = useFieldReveal();
  useImperativeHandle(ref, () => ({ focus: revealField }));
  return { frameRef, value, onChange, error: error?.message };
};

type Props<Values extends FieldValues, Input, Value> = FieldProps<Values, Input> & {
  placeholder?: string;
  /** Returns null while nothing is selected. */
  formatValue: (value: Value) => string | null;
  /** Opens the picker. Resolves with undefined when it is dismissed. */
  requestValue: (value: Value) => Promise<Value | undefined>;
  onSelect?: (value: Value) => void;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  footer?: ReactNode;
};

export const SelectField = <Values extends FieldValues, Input, Value>({
  form,
  name,
  placeholder = "Not set",
  formatValue,
  requestValue,
  onSelect,
  isClearable = false,
  ...frameProps
}: Props<Values, Input, Value>) => {
  const { frameRef, value, onChange, error } = useSelectController(form, name);
  const text = formatValue(value);
  const canClear = isClearable && text !== null;

  const selectValue = async () => {
    const selectedValue = await requestValue(value);
    if (selectedValue !== undefined) {
      onChange(selectedValue);
      onSelect?.(selectedValue);
    }
  };

  return (
    <FieldFrame ref={frameRef} error={error} {...frameProps}>
      <View
        className={`flex-row items-center bg-background ${
          error ? "border-2 border-danger" : "border border-outline p-px"
        }`}
      >
        <Pressable
          role="button"
          aria-label={`${frameProps.label}: ${text ?? placeholder}`}
          onPress={selectValue}
          className="min-h-12 flex-1 flex-row items-center gap-2 px-3 py-1.5 active:bg-divider"
        >
          <AppText
            variant="input"
            color={text === null ? "muted" : "foreground"}
            numberOfLines={3}
            className="flex-1"
          >
            {text ?? placeholder}
          </AppText>
          {!canClear && <Icon name="forward" size={18} />}
        </Pressable>
        {canClear && (
          <IconButton
            icon="close"
            label={`Clear ${frameProps.label.toLowerCase()}`}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
};

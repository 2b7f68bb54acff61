import { type FieldValues, type PathValue, useWatch } from "react-hook-form";

import { getFirearmName } from "../../domain/firearm";
import { setFieldValue } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import type { DateString, Firearm } from "../../types/records";
import { toDateString } from "../../utils/dates";
import { formatRelativeDate, toDate } from "../../utils/format-date";
import { RadioChips } from "../chip/RadioChips";
import { SuggestionChips } from "../chip/SuggestionChips";
import { type CaliberSuggestions, requestCaliber } from "../sheet/request-caliber";
import { requestDate } from "../sheet/request-date";
import { requestFirearm } from "../sheet/request-firearm";
import { ToggleRow, type ToggleRowProps } from "../toggle-row/ToggleRow";

import { FieldFrame } from "./FieldFrame";
import { SelectField, useSelectController } from "./SelectField";
import type { FieldProps } from "./TextField";

/** Picks a calendar date up to today. */
export const DateField = <Values extends FieldValues, Input>(
  props: FieldProps<Values, Input> & { isClearable?: boolean },
) => {
  const { clock, datePicker } = useServices().adapters;

  const requestDateString = async (value: DateString | null) => {
    const now = clock.now();
    const date = await requestDate(datePicker, props.label, {
      mode: "date",
      value: toDate(value ?? now),
      maximumDate: toDate(now),
    });
    return date && toDateString(date);
  };

  return (
    <SelectField
      formatValue={(value: DateString | null) => value && formatRelativeDate(value, clock.now())}
      requestValue={requestDateString}
      {...props}
    />
  );
};

type CaliberFieldProps = { suggestions: CaliberSuggestions; onSelect?: (caliber: string) => void };

export const CaliberField = <Values extends FieldValues, Input>({
  suggestions,
  onSelect,
  ...props
}: Omit<FieldProps<Values, Input>, "label"> & CaliberFieldProps) => {
  const { form, name } = props;
  const isEmpty = useWatch({ control: form.control, name }) === "";

  const selectSuggestion = (caliber: string) => {
    setFieldValue(form, name, caliber as PathValue<Values, typeof name>);
    onSelect?.(caliber);
  };

  return (
    <SelectField
      label="Caliber"
      placeholder="Choose or type"
      formatValue={(caliber: string) => caliber || null}
      requestValue={(caliber) => requestCaliber(suggestions, caliber)}
      onSelect={onSelect}
      footer={
        isEmpty && (
          <SuggestionChips suggestions={suggestions.calibers} onSelect={selectSuggestion} />
        )
      }
      {...props}
    />
  );
};

type FirearmFieldProps = {
  firearms: Firearm[];
  /** Limits the options. The current value is shown either way. */
  isSelectable?: (firearm: Firearm) => boolean;
};

export const FirearmField = <Values extends FieldValues, Input>({
  firearms,
  isSelectable = () => true,
  ...props
}: Omit<FieldProps<Values, Input>, "label"> & FirearmFieldProps) => {
  const formatFirearm = (firearmId: string) => {
    const firearm = firearms.find(({ id }) => id === firearmId);
    return firearm ? getFirearmName(firearm) : null;
  };

  return (
    <SelectField
      label="Firearm"
      placeholder="Choose"
      formatValue={formatFirearm}
      requestValue={(firearmId) => requestFirearm(firearms.filter(isSelectable), firearmId)}
      {...props}
    />
  );
};

export const RadioField = <Values extends FieldValues, Input>({
  form,
  name,
  labelsByValue,
  ...frameProps
}: FieldProps<Values, Input> & { labelsByValue: Record<string, string> }) => {
  const { frameRef, value, onChange, error } = useSelectController(form, name);

  return (
    <FieldFrame ref={frameRef} error={error} {...frameProps}>
      <RadioChips
        label={frameProps.label}
        labelsByValue={labelsByValue}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
};

export const ToggleField = <Values extends FieldValues, Input>({
  form,
  name,
  ...rowProps
}: Pick<FieldProps<Values, Input>, "form" | "name"> &
  Omit<ToggleRowProps, "isOn" | "onChange">) => {
  const { value, onChange } = useSelectController(form, name);
  return <ToggleRow isOn={value} onChange={onChange} {...rowProps} />;
};

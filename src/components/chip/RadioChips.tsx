import { View } from "react-native";

import { Chip } from "./Chip";

type Props<Value extends string> = {
  label: string;
  /** The options, in display order. */
  labelsByValue: Record<Value, string>;
  value: Value | null;
  onChange: (value: Value) => void;
};

export const RadioChips = <Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: Props<Value>) => (
  <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
    {(Object.keys(labelsByValue) as Value[]).map((option) => (
      <Chip
        key={option}
        label={labelsByValue[option]}
        isSelected={option === value}
        onPress={() => onChange(option)}
        className="min-w-[25%] grow"
      />
    ))}
  </View>
);

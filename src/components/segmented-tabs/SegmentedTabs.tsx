import { Pressable, View } from "react-native";

import { AppText } from "../app-text/AppText";

import { TAB_ROLE } from "./tab-role";

type Props<Value extends string> = {
  /** The tabs, in display order. */
  labelsByValue: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedTabs = <Value extends string>({
  labelsByValue,
  value,
  onChange,
}: Props<Value>) => (
  <View role="tablist" className="mt-5 flex-row border border-outline">
    {(Object.keys(labelsByValue) as Value[]).map((tab) => (
      <Pressable
        key={tab}
        role={TAB_ROLE}
        aria-label={labelsByValue[tab]}
        aria-selected={tab === value}
        onPress={() => onChange(tab)}
        className={`min-h-12 flex-1 items-center justify-center border-b-2 px-1 active:bg-divider ${
          tab === value ? "border-primary bg-divider" : "border-transparent"
        }`}
      >
        <AppText
          variant="section"
          color={tab === value ? "primary" : "muted"}
          maxFontSizeMultiplier={1.3}
          className="uppercase"
        >
          {labelsByValue[tab]}
        </AppText>
      </Pressable>
    ))}
  </View>
);

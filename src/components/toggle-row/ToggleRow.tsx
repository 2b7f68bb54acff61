import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../app-text/AppText";
import { Icon } from "../icon/Icon";

type IndicatorProps = { isOn: boolean };

const CheckboxIndicator = ({ isOn }: IndicatorProps) => (
  <View
    className={`h-6 w-6 items-center justify-center border-2 ${isOn ? "border-primary bg-primary" : "border-outline"}`}
  >
    {isOn && <Icon name="check" color="background" size={18} />}
  </View>
);

// A diamond, because an empty square would look like a checkbox.
const RadioIndicator = ({ isOn }: IndicatorProps) => (
  <View
    className={`m-[3px] h-[18px] w-[18px] rotate-45 items-center justify-center border-2 ${isOn ? "border-primary" : "border-outline"}`}
  >
    {isOn && <View className="h-2 w-2 bg-primary" />}
  </View>
);

const SwitchIndicator = ({ isOn }: IndicatorProps) => (
  <View
    className={`w-16 items-center border-2 p-0.5 ${isOn ? "flex-row border-primary" : "flex-row-reverse border-outline"}`}
  >
    <AppText
      variant="badge"
      color={isOn ? "primary" : "muted"}
      maxFontSizeMultiplier={1.2}
      className="flex-1 text-center uppercase"
    >
      {isOn ? "On" : "Off"}
    </AppText>
    <View className={`h-6 w-6 ${isOn ? "bg-primary" : "bg-outline"}`} />
  </View>
);

const INDICATORS = { checkbox: CheckboxIndicator, radio: RadioIndicator, switch: SwitchIndicator };

export type ToggleRowProps = {
  role: keyof typeof INDICATORS;
  label: string;
  detail?: string;
  /** Replaces `detail` for screen readers, which do not read `children`. */
  accessibilityHint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Shown between the label and the detail. */
  children?: ReactNode;
};

export const ToggleRow = ({
  role,
  label,
  detail,
  accessibilityHint = detail,
  isOn,
  onChange,
  children,
}: ToggleRowProps) => {
  const Indicator = INDICATORS[role];

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={accessibilityHint}
      onPress={() => onChange(!isOn)}
      className={`min-h-12 gap-3 active:bg-divider ${role === "switch" ? "flex-row-reverse items-center py-2" : "flex-row items-start py-2.5"}`}
    >
      <Indicator isOn={isOn} />
      <View className="flex-1">
        <AppText variant="name">{label}</AppText>
        {children}
        {detail !== undefined && (
          <AppText variant="meta" color="muted">
            {detail}
          </AppText>
        )}
      </View>
    </Pressable>
  );
};

import { Pressable } from "react-native";

import { AppText } from "../app-text/AppText";

type Props = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  className?: string;
};

export const Chip = ({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected,
  className = "",
}: Props) => (
  <Pressable
    role={isSelected === undefined ? "button" : "radio"}
    aria-label={accessibilityLabel}
    aria-checked={isSelected}
    onPress={onPress}
    className={`min-h-12 min-w-12 max-w-full items-center justify-center border px-2 ${
      isSelected ? "border-primary bg-primary active:bg-chart" : "border-outline active:bg-divider"
    } ${className}`}
  >
    <AppText variant="section" color={isSelected ? "background" : "primary"} numberOfLines={1}>
      {label}
    </AppText>
  </Pressable>
);

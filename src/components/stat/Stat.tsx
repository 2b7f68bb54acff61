import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "../../theme/tokens";
import { AppText } from "../app-text/AppText";

type Props = {
  value: string;
  label: string;
  size?: "hero" | "title" | "heading";
  color?: ColorName;
  className?: string;
};

export const Stat = ({ value, label, size = "title", color = "primary", className }: Props) => (
  <View accessible aria-label={`${label}: ${value}`} className={className}>
    <AppText variant={size} color={color} hasGlow={color === "primary" && size !== "heading"}>
      {value}
    </AppText>
    <AppText variant="label" color="muted">
      {label}
    </AppText>
  </View>
);

type RowProps = { children: ReactNode; className?: string };

export const StatRow = ({ children, className = "" }: RowProps) => (
  <View className={`flex-row flex-wrap justify-between gap-x-2.5 gap-y-3 ${className}`}>
    {children}
  </View>
);

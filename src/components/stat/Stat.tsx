import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { ColorName } from "../../theme/tokens";
import { AppText } from "../app-text/AppText";

const NARROW_WIDTH = 340;

type Props = {
  value: string;
  label: string;
  size?: "hero" | "title" | "heading";
  color?: ColorName;
  /** Breaks the label over two lines on a narrow phone, so that three fit in a row. */
  hasLongLabel?: boolean;
  className?: string;
};

export const Stat = ({
  value,
  label,
  size = "title",
  color = "primary",
  hasLongLabel = false,
  className = "",
}: Props) => {
  const { width, fontScale } = useWindowDimensions();

  return (
    <View accessible aria-label={`${label}: ${value}`} className={`max-w-full ${className}`}>
      <AppText variant={size} color={color} hasGlow={color === "primary" && size !== "heading"}>
        {value}
      </AppText>
      <AppText
        variant="label"
        color="muted"
        className={hasLongLabel && width < NARROW_WIDTH && fontScale <= 1 ? "max-w-20" : ""}
      >
        {label}
      </AppText>
    </View>
  );
};

type RowProps = { children: ReactNode; className?: string };

export const StatRow = ({ children, className = "" }: RowProps) => (
  <View className={`flex-row flex-wrap justify-between gap-x-4 gap-y-3 ${className}`}>
    {children}
  </View>
);

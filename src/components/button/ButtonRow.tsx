import type { ReactNode } from "react";
import { View } from "react-native";

type Props = { children: ReactNode };

/** Buttons with the `grow` class share the row, and stack when their labels do not fit. */
export const ButtonRow = ({ children }: Props) => (
  <View className="flex-row flex-wrap items-center gap-2.5">{children}</View>
);

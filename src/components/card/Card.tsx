import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

const CARD_CLASS_NAME = "border border-divider bg-surface px-3.5 py-3";

type Props = { children: ReactNode; onPress?: () => void; className?: string };

/** A pressable card takes its accessible name from its text. */
export const Card = ({ children, onPress, className = "" }: Props) =>
  onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${CARD_CLASS_NAME} active:bg-divider ${className}`}
    >
      {children}
    </Pressable>
  ) : (
    <View className={`${CARD_CLASS_NAME} ${className}`}>{children}</View>
  );

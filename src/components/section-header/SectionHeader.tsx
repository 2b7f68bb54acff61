import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../app-text/AppText";

type Props = {
  title: string;
  /** Calibers and the owner's text keep their case. */
  keepsCase?: boolean;
  detail?: string;
  /** Shown after the rule. */
  children?: ReactNode;
  className?: string;
};

export const SectionHeader = ({
  title,
  keepsCase = false,
  detail,
  children,
  className = "mb-2 mt-5",
}: Props) => (
  <View className={`flex-row flex-wrap items-center gap-x-2.5 ${className}`}>
    <AppText
      role="heading"
      variant="section"
      color="primary"
      className={keepsCase ? "shrink" : "shrink uppercase"}
    >
      {title}
    </AppText>
    <View className="h-0.5 flex-1 bg-divider" />
    {detail !== undefined && (
      <AppText variant="meta" color="muted">
        {detail}
      </AppText>
    )}
    {children}
  </View>
);

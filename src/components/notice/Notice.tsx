import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../app-text/AppText";
import { ButtonRow } from "../button/ButtonRow";
import { Icon } from "../icon/Icon";

const BORDER_CLASS_NAMES = {
  danger: "border-danger",
  warning: "border-warning",
  muted: "border-outline",
};

type Props = {
  tone: keyof typeof BORDER_CLASS_NAMES;
  title: string;
  message: string;
  actions?: ReactNode;
  className?: string;
};

/** A banner for a condition that lasts until the owner acts. */
export const Notice = ({ tone, title, message, actions, className = "" }: Props) => (
  <View className={`gap-2 border bg-surface px-3.5 py-3 ${BORDER_CLASS_NAMES[tone]} ${className}`}>
    <View className="flex-row items-center gap-2">
      <Icon name={tone === "muted" ? "info" : "warning"} color={tone} size={18} />
      <AppText
        role="heading"
        variant="name"
        color={tone === "muted" ? "foreground" : tone}
        className="flex-1"
      >
        {title}
      </AppText>
    </View>
    <AppText variant="meta">{message}</AppText>
    {actions && <ButtonRow>{actions}</ButtonRow>}
  </View>
);

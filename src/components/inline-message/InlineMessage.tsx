import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { AppText } from "../app-text/AppText";
import { Icon } from "../icon/Icon";
import type { IconName } from "../icon/icon-paths";

type Props = { text: string; tone?: "danger" | "warning" | "muted"; icon?: IconName };

/** An error, warning or hint beside what it refers to. Errors and warnings are announced. */
export const InlineMessage = ({ text, tone = "danger", icon }: Props) => {
  const isAlert = tone !== "muted";

  useEffect(() => {
    if (isAlert) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [isAlert, text]);

  return (
    <View accessible role={isAlert ? "alert" : undefined} className="max-w-full flex-row gap-2">
      <View className="pt-px">
        <Icon name={icon ?? (tone === "muted" ? "info" : "warning")} color={tone} size={16} />
      </View>
      <AppText variant="meta" color={tone} className="shrink">
        {text}
      </AppText>
    </View>
  );
};

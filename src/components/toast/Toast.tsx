import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { hideToast, useToastStore } from "../../hooks/toast-store";
import { TRANSITION_MS } from "../../theme/tokens";
import { AppText } from "../app-text/AppText";
import { Icon } from "../icon/Icon";

const KINDS = {
  success: { icon: "check", color: "primary", className: "border-primary", durationMs: 4_000 },
  error: { icon: "warning", color: "danger", className: "border-danger", durationMs: 7_000 },
} as const;

export const Toast = () => {
  const navigation = useNavigation();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeout = setTimeout(() => hideToast(toast), KINDS[toast.kind].durationMs);
    return () => {
      clearTimeout(timeout);
      // A toast ends with its screen, but outlasts that screen's change from loading to loaded.
      if (!navigation.isFocused()) {
        hideToast(toast);
      }
    };
  }, [toast, navigation]);

  if (!toast) {
    return null;
  }
  const { icon, color, className } = KINDS[toast.kind];

  return (
    <View className="pointer-events-none absolute inset-x-4 bottom-2">
      <Animated.View key={toast.text} entering={FadeInDown.duration(TRANSITION_MS.short)}>
        <View className={`flex-row items-center gap-3 border bg-surface px-3.5 py-3 ${className}`}>
          <Icon name={icon} color={color} size={20} />
          <AppText className="flex-1">{toast.text}</AppText>
        </View>
      </Animated.View>
    </View>
  );
};

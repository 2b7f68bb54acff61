import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../app-text/AppText";
import { Icon } from "../icon/Icon";

type Props = {
  label: string;
  detail?: string;
  accessibilityLabel?: string;
  onPress: () => void;
  children?: ReactNode;
};

export const LinkRow = ({
  label,
  detail,
  accessibilityLabel = detail ? `${label}, ${detail}` : label,
  onPress,
  children,
}: Props) => (
  <Pressable
    role="button"
    aria-label={accessibilityLabel}
    onPress={() => onPress()}
    className="min-h-12 flex-row items-center gap-2 py-2 active:bg-divider"
  >
    <View className="flex-1">
      <AppText variant="name">{label}</AppText>
      {detail !== undefined && (
        <AppText variant="meta" color="muted">
          {detail}
        </AppText>
      )}
    </View>
    {children}
    <Icon name="forward" size={18} />
  </Pressable>
);

import { Pressable, View } from "react-native";

import { AppText } from "../app-text/AppText";
import { Icon } from "../icon/Icon";

type Props = { label: string; detail?: string; isSelected?: boolean; onPress: () => void };

export const OptionRow = ({ label, detail, isSelected = false, onPress }: Props) => (
  <Pressable
    role="button"
    aria-label={detail ? `${label}, ${detail}` : label}
    aria-selected={isSelected}
    onPress={onPress}
    className={`min-h-12 flex-row items-center gap-3 border-t border-divider px-4 py-2 ${
      isSelected ? "bg-primary active:bg-chart" : "active:bg-divider"
    }`}
  >
    <View className="flex-1">
      <AppText variant="name" color={isSelected ? "background" : "foreground"} numberOfLines={2}>
        {label}
      </AppText>
      {detail ? (
        <AppText variant="meta" color={isSelected ? "background" : "muted"}>
          {detail}
        </AppText>
      ) : null}
    </View>
    {isSelected && <Icon name="check" color="background" size={20} />}
  </Pressable>
);

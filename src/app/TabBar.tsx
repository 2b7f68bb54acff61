import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Pressable, View } from "react-native";

import { AppText, Icon, type IconName, TAB_ROLE } from "../components";
import type { TabParams } from "../types/navigation";

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: "home",
  Firearms: "firearm",
  Ammo: "ammo",
  Sessions: "target",
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => (
  <View
    role="tablist"
    className="flex-row border-t-2 border-divider bg-background"
    style={{ paddingBottom: insets.bottom }}
  >
    {state.routes.map(({ key, name }, index) => {
      const isSelected = index === state.index;
      return (
        <Pressable
          key={key}
          role={TAB_ROLE}
          aria-label={name}
          aria-selected={isSelected}
          onPress={() => {
            // useScrollToTop listens for this event.
            navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
            navigation.navigate(name);
          }}
          className="flex-1 items-center gap-0.5 py-2 active:bg-divider"
        >
          <Icon
            name={TAB_ICONS[name as keyof TabParams]}
            color={isSelected ? "primary" : "muted"}
            size={22}
          />
          <View className={`px-1.5 ${isSelected ? "bg-primary" : "bg-transparent"}`}>
            <AppText
              variant="badge"
              color={isSelected ? "background" : "muted"}
              maxFontSizeMultiplier={1.15}
              className="uppercase"
            >
              {name}
            </AppText>
          </View>
        </Pressable>
      );
    })}
  </View>
);

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../app-text/AppText";
import { IconButton } from "../button/IconButton";

import { ScreenFrame } from "./ScreenFrame";

type Props = { title: string; hasCursor?: boolean; children: ReactNode; actions?: ReactNode };

export const TabScreen = ({ title, hasCursor = false, children, actions }: Props) => {
  const navigation = useNavigation();

  return (
    <ScreenFrame
      isAboveTabBar
      actions={actions}
      header={
        <View className="min-h-14 flex-row items-center gap-1 pl-4 pr-1">
          <AppText role="heading" variant="title" color="primary" hasGlow className="uppercase">
            {title}
          </AppText>
          {hasCursor && <View className="h-5 w-3 bg-primary" />}
          <View className="flex-1" />
          <IconButton
            icon="settings"
            label="Settings"
            size={24}
            onPress={() => navigation.navigate("Settings")}
          />
        </View>
      }
    >
      {children}
    </ScreenFrame>
  );
};

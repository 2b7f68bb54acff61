import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../app-text/AppText";
import { Button } from "../button/Button";
import { IconButton } from "../button/IconButton";

import { ScreenFrame } from "./ScreenFrame";

type Props = { title: string; children: ReactNode; actions?: ReactNode; onEdit?: () => void };

export const StackScreen = ({ title, children, actions, onEdit }: Props) => {
  const navigation = useNavigation();

  return (
    <ScreenFrame
      actions={actions}
      header={
        <View className="min-h-14 flex-row items-center pr-1">
          <IconButton
            icon="back"
            label="Back"
            color="primary"
            size={22}
            onPress={navigation.goBack}
          />
          <AppText
            role="heading"
            variant="heading"
            color="primary"
            hasGlow
            className="flex-1 uppercase"
          >
            {title}
          </AppText>
          {onEdit && <Button variant="plain" label="Edit" onPress={onEdit} />}
        </View>
      }
    >
      {children}
    </ScreenFrame>
  );
};

import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "../../theme/tokens";
import { AppText } from "../app-text/AppText";
import { Icon } from "../icon/Icon";
import type { IconName } from "../icon/icon-paths";

type Props = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  children?: ReactNode;
};

export const CenteredMessage = ({ icon, iconColor, title, message, children }: Props) => (
  <View className="grow items-center justify-center gap-3 px-4 py-8">
    <Icon name={icon} color={iconColor} size={44} />
    <AppText role="heading" variant="heading" className="text-center">
      {title}
    </AppText>
    <AppText color="muted" className="max-w-full text-center">
      {message}
    </AppText>
    <View className="mt-2 min-w-44 gap-2.5">{children}</View>
  </View>
);

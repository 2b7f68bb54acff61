import { View } from "react-native";

import { AppText } from "../app-text/AppText";
import { Icon } from "../icon/Icon";
import type { IconName } from "../icon/icon-paths";

export type Fact = { icon: IconName; title: string; detail: string };

type Props = { facts: Fact[] };

export const FactList = ({ facts }: Props) => (
  <View>
    {facts.map(({ icon, title, detail }) => (
      <View key={title} accessible className="flex-row gap-3 border-b border-divider py-2.5">
        <View className="pt-0.5">
          <Icon name={icon} color="primary" size={20} />
        </View>
        <View className="flex-1">
          <AppText variant="name">{title}</AppText>
          <AppText variant="meta" color="muted">
            {detail}
          </AppText>
        </View>
      </View>
    ))}
  </View>
);

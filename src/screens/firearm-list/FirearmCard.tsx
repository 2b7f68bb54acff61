import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import { AppText, Artwork, Card } from "../../components";
import { getFirearmName } from "../../domain/firearm";
import type { FirearmWithRounds } from "../../types/views";
import { formatCount, pluralize } from "../../utils/format-number";

type Props = { firearm: FirearmWithRounds };

export const FirearmCard = memo(({ firearm }: Props) => {
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate("FirearmDetail", { firearmId: firearm.id })}
      className="mb-2.5"
    >
      <View className="flex-row items-center gap-3">
        <Artwork name={firearm.type} width={108} height={62} />
        <View className="flex-1">
          <AppText variant="name" numberOfLines={2}>
            {getFirearmName(firearm)}
          </AppText>
          <AppText variant="meta" color="muted" numberOfLines={2}>
            {firearm.caliber}
          </AppText>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <AppText variant="heading" color="primary">
              {formatCount(firearm.totalRounds)}
            </AppText>
            <AppText variant="label" color="muted">
              {pluralize(firearm.totalRounds, "round")}
            </AppText>
          </View>
        </View>
      </View>
    </Card>
  );
});
FirearmCard.displayName = "FirearmCard";

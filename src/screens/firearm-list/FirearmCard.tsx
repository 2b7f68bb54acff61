import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import { AppText, Artwork, Card, ReminderBadge } from "../../components";
import { formatDisposition, getFirearmName, isOwned, maskSerial } from "../../domain/firearm";
import type { FirearmOverview } from "../../services/firearms/firearm-service";
import { formatDate } from "../../utils/format-date";
import { formatCount, pluralize } from "../../utils/format-number";
import { joinDetails } from "../../utils/format-text";

type Props = {
  item: FirearmOverview;
  /** Adds the masked serial, which tells two firearms of one name apart. */
  showsSerial: boolean;
};

export const FirearmCard = memo(({ item, showsSerial }: Props) => {
  const { firearm, lastCleaning, dueState } = item;
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate("FirearmDetail", { firearmId: firearm.id })}
      className="mb-2.5"
    >
      <View className="flex-row items-center gap-3">
        <Artwork
          name={firearm.type}
          width={108}
          height={62}
          color={isOwned(firearm) ? "primary" : "outline"}
        />
        <View className="flex-1">
          <AppText variant="name" numberOfLines={2}>
            {getFirearmName(firearm)}
          </AppText>
          <AppText variant="meta" color="muted" numberOfLines={2}>
            {joinDetails(
              firearm.caliber,
              showsSerial && firearm.serial && maskSerial(firearm.serial),
            )}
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
      <View className="-mb-1 mt-2 min-h-8 flex-row flex-wrap items-center justify-between gap-x-2 border-t border-divider pt-2">
        <AppText variant="meta" color="muted">
          {formatDisposition(firearm) ??
            (lastCleaning ? `Cleaned ${formatDate(lastCleaning.date)}` : "No cleaning logged")}
        </AppText>
        {dueState && <ReminderBadge state={dueState} />}
      </View>
    </Card>
  );
});
FirearmCard.displayName = "FirearmCard";

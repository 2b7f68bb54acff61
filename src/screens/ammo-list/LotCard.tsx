import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import { AppText, Card, getStockColor, StockBadge, StockMeter } from "../../components";
import { formatGrain, getProductName } from "../../domain/ammo-lot";
import type { AmmoLotWithStock } from "../../types/views";
import { formatDate } from "../../utils/format-date";
import { formatCount, formatRounds } from "../../utils/format-number";
import { joinDetails } from "../../utils/format-text";

type Props = {
  lot: AmmoLotWithStock;
  /** For a card outside its caliber's group: names the caliber and has no meter. */
  isCompact: boolean;
};

export const LotCard = memo(({ lot, isCompact }: Props) => {
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate("AmmoDetail", { lotId: lot.id })}
      className="mb-2.5 gap-2"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="name" numberOfLines={2}>
            {getProductName(lot)}
          </AppText>
          <AppText variant="meta" color="muted">
            {joinDetails(
              isCompact && lot.caliber,
              formatGrain(lot.grain),
              !isCompact && formatDate(lot.receivedOn),
            )}
          </AppText>
        </View>
        <View className="max-w-[45%] flex-row flex-wrap items-center justify-end gap-x-2">
          <StockBadge lot={lot} />
          <AppText
            aria-label={formatRounds(lot.quantityOnHand)}
            variant="heading"
            color={getStockColor(lot)}
          >
            {formatCount(lot.quantityOnHand)}
          </AppText>
        </View>
      </View>
      {!isCompact && <StockMeter lot={lot} height={5} />}
    </Card>
  );
});
LotCard.displayName = "LotCard";

import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { AppText, Card, getStockColor, StockBadge, StockMeter } from "../../components";
import { formatGrain, getProductName } from "../../domain/ammo-lot";
import type { AmmoLotWithStock } from "../../types/views";
import { formatDate } from "../../utils/format-date";
import { formatCount, formatRounds } from "../../utils/format-number";
import { joinDetails } from "../../utils/format-text";

type Props = { lot: AmmoLotWithStock };

export const LotCard = ({ lot }: Props) => {
  const navigation = useNavigation();
  const isDepleted = lot.quantityOnHand === 0;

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
              isDepleted && lot.caliber,
              formatGrain(lot.grain),
              formatDate(lot.receivedOn),
            )}
          </AppText>
        </View>
        <StockBadge lot={lot} />
        <AppText
          aria-label={formatRounds(lot.quantityOnHand)}
          variant="heading"
          color={getStockColor(lot)}
        >
          {formatCount(lot.quantityOnHand)}
        </AppText>
      </View>
      {!isDepleted && <StockMeter lot={lot} height={5} />}
    </Card>
  );
};

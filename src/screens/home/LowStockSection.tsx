import { View } from "react-native";

import { SectionHeader } from "../../components";
import type { AmmoLotWithStock } from "../../types/views";
import { formatCount } from "../../utils/format-number";
import { LotCard } from "../ammo-list/LotCard";

const VISIBLE_LOT_COUNT = 5;

type Props = { lots: AmmoLotWithStock[] };

export const LowStockSection = ({ lots }: Props) => {
  const count = formatCount(lots.length);

  return (
    lots.length > 0 && (
      <View className="-mb-2.5">
        <SectionHeader
          title="Low stock"
          detail={lots.length > VISIBLE_LOT_COUNT ? `${VISIBLE_LOT_COUNT} of ${count}` : count}
        />
        {lots.slice(0, VISIBLE_LOT_COUNT).map((lot) => (
          <LotCard key={lot.id} lot={lot} isCompact />
        ))}
      </View>
    )
  );
};

import { View } from "react-native";

import {
  AppText,
  Artwork,
  getStockColor,
  Notice,
  Panel,
  Stat,
  StatRow,
  StockBadge,
  StockMeter,
} from "../../components";
import { formatGrain, getProductName } from "../../domain/ammo-lot";
import { findCartridgeShape } from "../../domain/caliber";
import { formatDuration, USAGE_WINDOW_DAYS } from "../../domain/stock-forecast";
import type { AmmoDetail } from "../../services/ammo/ammo-service";
import { formatCount, formatRounds, pluralize } from "../../utils/format-number";
import { joinDetails } from "../../utils/format-text";

type Props = { detail: AmmoDetail };

export const LotSummary = ({ detail: { lot, roundsFired, sessionCount, daysLeft } }: Props) => (
  <View className="gap-3.5">
    <Panel hasGrid className="gap-3">
      <View>
        <AppText role="heading" variant="heading">
          {getProductName(lot)}
        </AppText>
        <View className="flex-row items-start gap-2">
          <AppText variant="meta" color="muted" className="flex-1">
            {joinDetails(
              lot.caliber,
              formatGrain(lot.grain),
              lot.quantityOnHand === 0 && "Depleted",
            )}
          </AppText>
          <StockBadge lot={lot} />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Stat
          size="hero"
          value={formatCount(lot.quantityOnHand)}
          label="On hand"
          color={getStockColor(lot)}
        />
        <Artwork
          name={findCartridgeShape(lot.caliber) ?? "rifleCartridge"}
          width={150}
          height={44}
        />
      </View>
      <StockMeter lot={lot} />
      {daysLeft !== null && (
        <AppText variant="meta" color="muted">
          Lasts about {formatDuration(daysLeft)} at the pace of your last {USAGE_WINDOW_DAYS} days.
        </AppText>
      )}
    </Panel>
    {lot.balance < 0 && (
      <Notice
        tone="danger"
        title={`${formatRounds(-lot.balance)} short`}
        message="Entries from two phones together took more than this lot held. Recount it, or correct a session."
      />
    )}
    <StatRow>
      <Stat value={formatCount(lot.quantityReceived)} label="Received" color="foreground" />
      <Stat value={formatCount(roundsFired)} label="Fired" color="foreground" />
      <Stat
        value={formatCount(sessionCount)}
        label={pluralize(sessionCount, "Session")}
        color="foreground"
      />
    </StatRow>
  </View>
);

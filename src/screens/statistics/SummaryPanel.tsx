import { View } from "react-native";

import { AppText, Artwork, Divider, InlineMessage, Panel, Stat, StatRow } from "../../components";
import type { ActivityReport } from "../../services/statistics/activity-report";
import { formatDate } from "../../utils/format-date";
import { formatCount, formatRounds, pluralize } from "../../utils/format-number";

import { formatCost } from "./format-statistics";

type Props = { report: ActivityReport; currency: string };

export const SummaryPanel = ({ report: { range, summary, rankings }, currency }: Props) => {
  const { rounds, pricedRounds, sessionCount, roundsPerSession, firedCost } = summary;
  const mostFiredType = rankings.firearms[0]?.firearm?.type ?? "other";

  return (
    <Panel hasGrid className="gap-2.5">
      <View>
        <AppText variant="meta" color="muted">
          {`${formatDate(range.start)} – ${formatDate(range.end - 1)}`}
        </AppText>
        <View className="flex-row flex-wrap items-end justify-between">
          <Stat
            size="hero"
            value={formatCount(rounds)}
            label={`${pluralize(rounds, "Round")} fired`}
          />
          <Artwork name={mostFiredType} width={100} height={66} />
        </View>
      </View>
      <Divider />
      <StatRow>
        <Stat
          size="heading"
          color="foreground"
          value={formatCount(sessionCount)}
          label={pluralize(sessionCount, "Session")}
        />
        <Stat
          size="heading"
          color="foreground"
          value={formatCount(roundsPerSession)}
          label="Per session"
        />
        <Stat
          size="heading"
          color="foreground"
          value={formatCost(firedCost, currency)}
          label="Ammo used"
        />
      </StatRow>
      {firedCost.isPartial && (
        <InlineMessage
          tone="muted"
          text={`Cost leaves out ${formatRounds(rounds - pricedRounds)} without a price.`}
        />
      )}
    </Panel>
  );
};

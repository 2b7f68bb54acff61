import { View } from "react-native";

import { Card, InlineMessage, SectionHeader, Stat } from "../../components";
import type { Consistency } from "../../domain/statistics/consistency";
import { formatDate } from "../../utils/format-date";
import { formatCount, formatQuantity, UNKNOWN_VALUE } from "../../utils/format-number";

const formatGap = (dayCount: number | null): string =>
  dayCount === null ? UNKNOWN_VALUE : formatQuantity(dayCount, "day");

type Props = { consistency: Consistency };

export const ConsistencySection = ({ consistency }: Props) => {
  const valuesByLabel = {
    "Usual gap": formatGap(consistency.medianGap),
    "Longest gap": formatGap(consistency.longestGap),
    "Rounds a month": formatCount(consistency.roundsPerMonth),
    "Busiest month": formatDate(consistency.busiestMonthStart, "monthAndYear"),
  };

  return (
    <View>
      <SectionHeader title="Consistency" />
      {consistency.medianGap === null ? (
        <Card>
          <InlineMessage
            tone="muted"
            text="Your usual gap between sessions appears with a second range day in this period."
          />
        </Card>
      ) : (
        <View className="flex-row flex-wrap gap-2.5">
          {Object.entries(valuesByLabel).map(([label, value], index) => (
            <Card key={label} className="grow basis-2/5">
              <Stat
                size="heading"
                color={index === 0 ? "primary" : "foreground"}
                value={value}
                label={label}
              />
            </Card>
          ))}
        </View>
      )}
    </View>
  );
};

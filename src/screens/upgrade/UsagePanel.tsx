import { View } from "react-native";

import { AppText, Meter, Panel } from "../../components";
import { FREE_LIMITS, LIMIT_LABELS, LIMIT_NAMES } from "../../domain/free-limits";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useServices } from "../../hooks/use-services";
import { formatCount, UNKNOWN_VALUE } from "../../utils/format-number";

export const UsagePanel = () => {
  const { data: usage } = useLiveQuery(useServices().limits.loadUsage);

  return (
    <Panel className="gap-2">
      {LIMIT_NAMES.map((limit) => {
        const ratio = (usage?.[limit] ?? 0) / FREE_LIMITS[limit];
        return (
          <View key={limit} accessible className="gap-1">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <AppText variant="meta" color="muted">
                {LIMIT_LABELS[limit]}
              </AppText>
              <AppText variant="meta">
                {usage ? formatCount(usage[limit]) : UNKNOWN_VALUE} of {FREE_LIMITS[limit]}
              </AppText>
            </View>
            <Meter ratio={ratio} color={ratio >= 1 ? "warning" : "primary"} />
          </View>
        );
      })}
    </Panel>
  );
};

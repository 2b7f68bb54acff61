import { useState } from "react";
import { ScrollView } from "react-native";

import {
  Button,
  CenteredMessage,
  FallbackScreen,
  PAGE_SCROLL_PROPS,
  StackScreen,
} from "../../components";
import { runAction } from "../../hooks/run-action";
import { useDeviceSetting } from "../../hooks/use-device-setting";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useServices } from "../../hooks/use-services";
import type { StatisticsPeriod } from "../../types/records";

import { ActivitySections } from "./ActivitySections";
import { EmptyStatistics } from "./EmptyStatistics";
import { FirearmSelector, PeriodFilter } from "./filters";
import { SpendingSection } from "./SpendingSection";

export const StatisticsScreen = () => {
  const services = useServices();
  const period = useDeviceSetting("statisticsPeriod");
  const [firearmId, setFirearmId] = useState<string | null>(null);
  const { status, data: statistics } = useLiveQuery(services.statistics.loadStatistics, {
    period,
    firearmId,
  });

  if (!statistics) {
    return <FallbackScreen title="Statistics" status={status} />;
  }
  const { firearm, report } = statistics;

  if (!statistics.hasAnySession) {
    return <EmptyStatistics />;
  }

  const selectPeriod = (statisticsPeriod: StatisticsPeriod) =>
    runAction(() => services.settings.updateSettings({ statisticsPeriod }));

  const noResultsMessage =
    statistics.period === "allTime" ? (
      <CenteredMessage
        icon="target"
        title="No sessions with this firearm"
        message="Its figures appear once you log a session with it."
      >
        <Button variant="outlined" label="Show all firearms" onPress={() => setFirearmId(null)} />
      </CenteredMessage>
    ) : (
      <CenteredMessage
        icon="target"
        title="No sessions in this period"
        message="Look further back, or pick another firearm."
      >
        <Button variant="outlined" label="Show all time" onPress={() => selectPeriod("allTime")} />
      </CenteredMessage>
    );

  return (
    <StackScreen title="Statistics">
      <PeriodFilter period={period} onChange={selectPeriod} />
      <ScrollView {...PAGE_SCROLL_PROPS}>
        <FirearmSelector firearms={statistics.firearms} firearm={firearm} onChange={setFirearmId} />
        {report ? (
          // The key resets the selected chart step, month and day when a filter changes.
          <ActivitySections
            key={`${statistics.period}:${firearm?.id}`}
            statistics={statistics}
            report={report}
          />
        ) : (
          <>
            {noResultsMessage}
            {statistics.spending.total.amount !== null && (
              <SpendingSection statistics={statistics} />
            )}
          </>
        )}
      </ScrollView>
    </StackScreen>
  );
};

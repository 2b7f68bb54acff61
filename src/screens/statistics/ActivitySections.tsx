import type { ActivityReport } from "../../services/statistics/activity-report";
import type { Statistics } from "../../services/statistics/statistics-service";

import { ConsistencySection } from "./ConsistencySection";
import { HeatMapSection } from "./HeatMapSection";
import { RankingSection } from "./RankingSection";
import { SpendingSection } from "./SpendingSection";
import { SummaryPanel } from "./SummaryPanel";
import { TimelineSection } from "./TimelineSection";

type Props = { statistics: Statistics; report: ActivityReport };

export const ActivitySections = ({ statistics, report }: Props) => {
  const { firearm, currency } = statistics;
  const firearmId = firearm?.id ?? null;

  return (
    <>
      <SummaryPanel report={report} currency={currency} />
      <TimelineSection firearmId={firearmId} report={report} currency={currency} />
      <HeatMapSection heatMap={report.heatMap} firearmId={firearmId} currency={currency} />
      <ConsistencySection consistency={report.consistency} />
      <SpendingSection statistics={statistics} />
      {!firearm && <RankingSection noun="firearm" entries={report.rankings.firearms} />}
      <RankingSection noun="caliber" entries={report.rankings.calibers} />
    </>
  );
};

import { useState } from "react";
import { type GestureResponderEvent, View } from "react-native";

import { AppText, SegmentedTabs } from "../../components";
import { hasSessions } from "../../domain/statistics/activity";
import { findNearestActiveBucket } from "../../domain/statistics/buckets";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useServices } from "../../hooks/use-services";
import type { ActivityReport } from "../../services/statistics/activity-report";
import type { Timestamp } from "../../types/records";
import type { ActivityBucket } from "../../types/statistics";
import { formatDate } from "../../utils/format-date";
import { formatQuantity, formatRounds } from "../../utils/format-number";

import { formatBucketRange, formatCost } from "./format-statistics";
import { CHART_HEIGHT, RunningTotalPlot } from "./RunningTotalPlot";
import { Stepper, StepperLabel } from "./Stepper";

const METRIC_LABELS = { rounds: "Rounds", cost: "Cost" };

const AxisLabels = ({ labels }: { labels: [string, string] }) => (
  <View className="flex-row flex-wrap justify-between gap-x-2">
    {labels.map((label, index) => (
      <AppText key={index} variant="label" color="muted">
        {label}
      </AppText>
    ))}
  </View>
);

type Props = { report: ActivityReport; firearmId: string | null; currency: string };

export const TimelineSection = ({ report, firearmId, currency }: Props) => {
  const { summary, range } = report;
  const { unit, buckets } = report.timeline;
  const { loadFiredCosts } = useServices().statistics;
  const [metric, setMetric] = useState<keyof typeof METRIC_LABELS>("rounds");
  const [selectedStart, setSelectedStart] = useState<Timestamp>();
  const [width, setWidth] = useState(0);

  const hasCost = summary.firedCost.amount !== null;
  const costRanges =
    hasCost && metric === "cost" ? buckets.map(({ start, end }) => ({ start, end })) : [];
  const { data: loadedCosts } = useLiveQuery(loadFiredCosts, costRanges, firearmId);

  const activeBuckets = buckets.filter(hasSessions);
  const selectedBucket =
    activeBuckets.find(({ start }) => start === selectedStart) ?? activeBuckets.at(-1);
  // A single step would only repeat the summary.
  if (!selectedBucket || activeBuckets.length === 1) {
    return null;
  }
  const activeIndex = activeBuckets.indexOf(selectedBucket);
  const costs = loadedCosts?.length === buckets.length ? loadedCosts : null;
  const values = costs?.map(({ amount }) => amount ?? 0) ?? buckets.map(({ rounds }) => rounds);
  const total = costs ? formatCost(summary.firedCost, currency) : formatRounds(summary.rounds);
  const axisDateStyle = unit === "day" ? "monthAndDay" : "monthAndYear";

  const listDetails = (bucket: ActivityBucket) => {
    const cost = costs?.[buckets.indexOf(bucket)];
    return [
      formatRounds(bucket.rounds),
      cost ? formatCost(cost, currency) : formatQuantity(bucket.sessionCount, "session"),
    ];
  };
  const describeBucket = (bucket: ActivityBucket) =>
    `${formatBucketRange(bucket, unit)}: ${listDetails(bucket).join(", ")}`;
  const selectNearestBucket = ({ nativeEvent }: GestureResponderEvent) => {
    const touchedIndex = (nativeEvent.locationX / width) * buckets.length - 0.5;
    setSelectedStart(findNearestActiveBucket(buckets, touchedIndex)?.start);
  };

  return (
    <View>
      {hasCost && (
        <SegmentedTabs labelsByValue={METRIC_LABELS} value={metric} onChange={setMetric} />
      )}
      <View className={`border border-divider bg-surface ${hasCost ? "border-t-0" : "mt-2.5"}`}>
        <View
          accessible
          role="img"
          aria-label={`Running total by ${unit}, ending at ${total}`}
          className="gap-1 border-b border-divider px-3.5 py-3"
        >
          <AxisLabels labels={["Running total", total]} />
          {/* A release, unlike a touch start, does not occur when the page scrolls. */}
          <View
            testID="timeline-plot"
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={selectNearestBucket}
          >
            <View className="pointer-events-none" style={{ height: CHART_HEIGHT }}>
              {width > 0 && (
                <RunningTotalPlot
                  values={values}
                  selectedIndex={buckets.indexOf(selectedBucket)}
                  width={width}
                />
              )}
            </View>
          </View>
          <AxisLabels
            labels={[
              formatDate(range.start, axisDateStyle),
              formatDate(range.end - 1, axisDateStyle),
            ]}
          />
        </View>
        <Stepper
          noun={`${unit} with a session`}
          previousItem={activeBuckets[activeIndex - 1]}
          nextItem={activeBuckets[activeIndex + 1]}
          describeItem={describeBucket}
          onSelect={({ start }) => setSelectedStart(start)}
        >
          <View accessible aria-label={describeBucket(selectedBucket)}>
            <StepperLabel
              title={formatBucketRange(selectedBucket, unit)}
              details={listDetails(selectedBucket)}
            />
          </View>
        </Stepper>
      </View>
    </View>
  );
};

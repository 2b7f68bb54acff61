import { useState } from "react";
import { Pressable, View } from "react-native";

import { AppText, requestOption, SectionHeader } from "../../components";
import { hasSessions } from "../../domain/statistics/activity";
import { buildCalendarWeeks, INTENSITIES } from "../../domain/statistics/heat-map";
import type { HeatMap } from "../../services/statistics/activity-report";
import type { Timestamp } from "../../types/records";
import type { ActivityBucket } from "../../types/statistics";
import { sumBy } from "../../utils/collections";
import { formatDate } from "../../utils/format-date";
import { formatCount } from "../../utils/format-number";
import { joinDetails } from "../../utils/format-text";

import { DaySessions } from "./DaySessions";
import { describeMonth, listMonthDetails } from "./format-statistics";
import { INTENSITY_COLORS } from "./intensity-colors";
import { MonthCalendar } from "./MonthCalendar";
import { MonthOverview } from "./MonthOverview";
import { Stepper, StepperLabel } from "./Stepper";

const Legend = () => (
  <View aria-hidden className="mt-2 flex-row flex-wrap items-center justify-end gap-1">
    <AppText variant="label" color="muted" className="mr-1">
      Fewer
    </AppText>
    {INTENSITIES.map((intensity) => (
      <View
        key={intensity}
        className="h-3 w-3"
        style={{ backgroundColor: INTENSITY_COLORS[intensity].fill }}
      />
    ))}
    <AppText variant="label" color="muted" className="ml-1">
      More rounds
    </AppText>
  </View>
);

type Props = { heatMap: HeatMap; firearmId: string | null; currency: string };

/** Opens on the latest range day, and each month on its own latest. */
export const HeatMapSection = ({ heatMap, firearmId, currency }: Props) => {
  const { months, thresholds } = heatMap;
  const [monthStart, setMonthStart] = useState<Timestamp>();
  const [epochDay, setEpochDay] = useState<number>();

  const activeMonths = months.filter(hasSessions);
  const month = months.find(({ start }) => start === monthStart) ?? activeMonths.at(-1);
  if (!month) {
    return null;
  }
  const monthIndex = months.indexOf(month);
  const selectedDay = month.days.find((day) => day.epochDay === epochDay) ?? month.days.at(-1);

  const selectMonth = ({ start }: ActivityBucket) => setMonthStart(start);
  const openMonthPicker = async () => {
    const selectedStart = await requestOption({
      title: "Month",
      options: activeMonths
        .map((activeMonth) => ({
          value: activeMonth.start,
          label: formatDate(activeMonth.start, "longMonthAndYear"),
          detail: joinDetails(...listMonthDetails(activeMonth)),
        }))
        .reverse(),
      selectedValue: month.start,
      searchPlaceholder: "Month or year",
    });
    setMonthStart(selectedStart ?? month.start);
  };

  return (
    <View>
      <SectionHeader
        title="Range days"
        detail={formatCount(sumBy(months, ({ days }) => days.length))}
      />
      {months.length > 1 && (
        <MonthOverview heatMap={heatMap} selectedMonth={month} onSelect={selectMonth} />
      )}
      <View className="border border-divider bg-surface">
        <Stepper
          noun="month"
          previousItem={months[monthIndex - 1]}
          nextItem={months[monthIndex + 1]}
          describeItem={describeMonth}
          onSelect={selectMonth}
        >
          <Pressable
            role="button"
            aria-label={`Choose month, ${describeMonth(month)}`}
            onPress={openMonthPicker}
            className="active:bg-divider"
          >
            <StepperLabel
              title={formatDate(month.start, "longMonthAndYear")}
              details={listMonthDetails(month)}
              icon="expand"
            />
          </Pressable>
        </Stepper>
      </View>
      <MonthCalendar
        weeks={buildCalendarWeeks(month, thresholds)}
        selectedDay={selectedDay}
        onSelect={(day) => setEpochDay(day.epochDay)}
      />
      <Legend />
      {selectedDay && <DaySessions day={selectedDay} firearmId={firearmId} currency={currency} />}
    </View>
  );
};

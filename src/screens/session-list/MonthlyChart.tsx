import { useState } from "react";
import { Pressable, View } from "react-native";

import { AppText, Panel, Stat, StatRow } from "../../components";
import { sumRounds } from "../../domain/session";
import type { MonthlyRounds } from "../../types/views";
import { formatDate } from "../../utils/format-date";
import { formatCount, formatRounds } from "../../utils/format-number";

import { ChartBars, PLOT_HEIGHT } from "./ChartBars";

type Props = { months: MonthlyRounds[] };

export const MonthlyChart = ({ months }: Props) => {
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const [width, setWidth] = useState(0);
  const selectedMonth = months[selectedIndex];

  return (
    <Panel className="gap-2.5 pb-2">
      <StatRow className="items-end">
        <Stat
          size="hero"
          value={formatCount(sumRounds(months))}
          label={`Rounds · last ${months.length} months`}
        />
        {selectedMonth && (
          <Stat
            size="heading"
            color="foreground"
            value={formatCount(selectedMonth.rounds)}
            label={formatDate(selectedMonth.monthStart, "monthAndYear")}
            className="ml-auto items-end"
          />
        )}
      </StatRow>
      <View className="flex-row" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <ChartBars
            values={months.map((month) => month.rounds)}
            selectedIndex={selectedIndex}
            width={width}
          />
        )}
        {months.map(({ monthStart, rounds }, index) => (
          <Pressable
            key={monthStart}
            role="button"
            aria-label={`${formatDate(monthStart, "longMonthAndYear")}: ${formatRounds(rounds)}`}
            aria-selected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
            className="flex-1 items-center active:bg-primary/10"
            style={{ paddingTop: PLOT_HEIGHT }}
          >
            <AppText
              variant="label"
              color={index === selectedIndex ? "primary" : "muted"}
              maxFontSizeMultiplier={1.4}
              className="py-1"
            >
              {formatDate(monthStart, "monthInitial")}
            </AppText>
          </Pressable>
        ))}
      </View>
    </Panel>
  );
};

import { Pressable, View } from "react-native";

import { AppText } from "../../components";
import { getEpochDay } from "../../domain/statistics/activity";
import type { MonthGridDay } from "../../domain/statistics/heat-map";
import { useNow } from "../../hooks/use-now";
import { COLORS } from "../../theme/tokens";
import type { RangeDay } from "../../types/statistics";
import { formatDate } from "../../utils/format-date";
import { formatQuantity, formatRounds } from "../../utils/format-number";

import { formatShortCount } from "./format-statistics";
import { INTENSITY_COLORS } from "./intensity-colors";

// Seven columns cannot grow with the text. The session rows below repeat the figures at full size.
const MAX_FONT_SCALE = 1.1;

type CellProps = { cell: MonthGridDay; currentEpochDay: number };

const CellContent = ({
  cell: { start, dayOfMonth, day, intensity },
  currentEpochDay,
}: CellProps) => {
  const { fill, text } = INTENSITY_COLORS[intensity];
  const daysAhead = getEpochDay(start) - currentEpochDay;

  return (
    <View
      className="h-[50px] items-center justify-center"
      style={{ backgroundColor: !day && daysAhead > 0 ? COLORS.surface : fill }}
    >
      <AppText
        variant="section"
        color={text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={!day && daysAhead === 0 ? "underline" : ""}
      >
        {dayOfMonth}
      </AppText>
      {day && (
        <AppText
          variant="label"
          color={text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="-mt-1"
        >
          {formatShortCount(day.rounds)}
        </AppText>
      )}
    </View>
  );
};

type Props = {
  weeks: MonthGridDay[][];
  selectedDay: RangeDay | undefined;
  onSelect: (day: RangeDay) => void;
};

/** A screen reader visits only the range days. */
export const MonthCalendar = ({ weeks, selectedDay, onSelect }: Props) => {
  const currentEpochDay = getEpochDay(useNow());

  const renderCell = (cell: MonthGridDay) => {
    const { start, dayOfMonth, day } = cell;
    const content = <CellContent cell={cell} currentEpochDay={currentEpochDay} />;
    return day ? (
      <Pressable
        key={start}
        role="button"
        aria-label={`${formatDate(start, "weekdayAndDate")}: ${formatRounds(day.rounds)}, ${formatQuantity(day.sessionCount, "session")}`}
        aria-selected={day === selectedDay}
        onPress={() => onSelect(day)}
        className="flex-1 p-0.5 active:opacity-70"
      >
        {content}
        {day === selectedDay && <View className="absolute -inset-px border-2 border-foreground" />}
      </Pressable>
    ) : (
      <View key={start} aria-hidden className="flex-1 p-0.5">
        {dayOfMonth !== null && content}
      </View>
    );
  };

  // On a 320-point screen the minimum width extends into the page padding, for 44-point columns.
  return (
    <View className="-mx-0.5 mt-2 items-center">
      <View className="w-full min-w-[308px]">
        <View aria-hidden className="flex-row pb-1">
          {weeks[0]?.map(({ start }) => (
            <AppText
              key={start}
              variant="label"
              color="muted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              numberOfLines={1}
              className="flex-1 text-center"
            >
              {formatDate(start, "weekday")}
            </AppText>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map(renderCell)}
          </View>
        ))}
      </View>
    </View>
  );
};

import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { isSameDay } from "date-fns/isSameDay";
import { lightFormat } from "date-fns/lightFormat";
import { parse } from "date-fns/parse";
import { set } from "date-fns/set";
import { startOfMonth } from "date-fns/startOfMonth";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { AppText, IconButton, TextBox } from "../../src/components";
import type { DatePickerAdapter, InlineDatePickerProps } from "../../src/types/adapters";
import { formatDate } from "../../src/utils/format-date";

const TEXT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm", datetime: "yyyy-MM-dd HH:mm" };
const DAY_WIDTH_PERCENT = 100 / 7;

const MonthGrid = ({ value, maximumDate, onChange }: InlineDatePickerProps) => {
  const [month, setMonth] = useState(startOfMonth(value));

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="back"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="name">{formatDate(month.getTime(), "longMonthAndYear")}</AppText>
        <IconButton
          icon="forward"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View className="flex-row flex-wrap">
        <View style={{ width: `${month.getDay() * DAY_WIDTH_PERCENT}%` }} />
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => {
          const isSelected = isSameDay(day, value);
          const isDisabled = maximumDate !== undefined && day > maximumDate;
          return (
            <Pressable
              key={day.getDate()}
              role="button"
              aria-label={formatDate(day.getTime())}
              disabled={isDisabled}
              onPress={() =>
                onChange(set(day, { hours: value.getHours(), minutes: value.getMinutes() }))
              }
              className={`h-14 items-center justify-center ${isSelected ? "bg-primary" : ""} ${isDisabled ? "opacity-30" : ""}`}
              style={{ width: `${DAY_WIDTH_PERCENT}%` }}
            >
              <AppText color={isSelected ? "background" : "foreground"}>{day.getDate()}</AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
};

const CalendarPicker = (props: InlineDatePickerProps) => {
  const textFormat = TEXT_FORMATS[props.mode];
  const [text, setText] = useState(lightFormat(props.value, textFormat));

  const applyText = (nextText: string) => {
    setText(nextText);
    const date = parse(nextText, textFormat, props.value);
    if (!Number.isNaN(date.getTime())) {
      props.onChange(date);
    }
  };

  return (
    <View className="w-full gap-2 px-4">
      {props.mode !== "time" && (
        <MonthGrid {...props} onChange={(date) => applyText(lightFormat(date, textFormat))} />
      )}
      <TextBox aria-label="Picker value" value={text} onChangeText={applyText} />
    </View>
  );
};

/** A month grid, and a text input for typing the value. */
export const calendarDatePicker: DatePickerAdapter = {
  presentation: "inline",
  Picker: CalendarPicker,
};

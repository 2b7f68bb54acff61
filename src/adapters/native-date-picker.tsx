import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import { COLORS } from "../theme/tokens";
import type {
  DatePickerAdapter,
  DatePickerRequest,
  InlineDatePickerProps,
} from "../types/adapters";

const openAndroidDialog = (
  mode: "date" | "time",
  value: Date,
  maximumDate?: Date,
): Promise<Date | null> =>
  new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });

const pickAndroidDate = async ({
  mode,
  value,
  maximumDate,
}: DatePickerRequest): Promise<Date | null> => {
  if (mode !== "datetime") {
    return openAndroidDialog(mode, value, maximumDate);
  }
  // Android has no combined dialog.
  const date = await openAndroidDialog("date", value, maximumDate);
  return date && openAndroidDialog("time", date);
};

const IosDatePicker = ({ mode, value, maximumDate, onChange }: InlineDatePickerProps) => (
  <DateTimePicker
    mode={mode}
    display={mode === "time" ? "spinner" : "inline"}
    value={value}
    maximumDate={maximumDate}
    themeVariant="dark"
    accentColor={COLORS.primary}
    onValueChange={(_event, date) => onChange(date)}
  />
);

export const nativeDatePicker: DatePickerAdapter =
  Platform.OS === "android"
    ? { presentation: "dialog", pickDate: pickAndroidDate }
    : { presentation: "inline", Picker: IosDatePicker };

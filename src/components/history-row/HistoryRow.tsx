import { Pressable, View } from "react-native";

import type { ColorName } from "../../theme/tokens";
import { padNumber } from "../../utils/dates";
import { type DateValue, formatDate, toDate } from "../../utils/format-date";
import { AppText } from "../app-text/AppText";

type Props = {
  date: DateValue;
  /** Under a month heading the weekday says more than the month. */
  dateCaption?: "month" | "weekday";
  title: string;
  subtitle: string;
  value: string;
  valueLabel: string;
  valueColor?: ColorName;
  onPress?: () => void;
};

export const HistoryRow = ({
  date,
  dateCaption = "month",
  title,
  subtitle,
  value,
  valueLabel,
  valueColor = "primary",
  onPress,
}: Props) => (
  <Pressable
    role={onPress && "button"}
    aria-label={[title, formatDate(date), subtitle, `${value} ${valueLabel}`]
      .filter(Boolean)
      .join(", ")}
    disabled={!onPress}
    onPress={onPress}
    className="flex-row items-center gap-3 py-2.5 active:bg-divider"
  >
    <View className="min-h-12 min-w-12 items-center justify-center border border-divider bg-surface px-1">
      <AppText variant="name" maxFontSizeMultiplier={1.3}>
        {padNumber(toDate(date).getDate())}
      </AppText>
      <AppText variant="label" color="muted" maxFontSizeMultiplier={1.3} className="-mt-0.5">
        {formatDate(date, dateCaption)}
      </AppText>
    </View>
    <View className="flex-1">
      <AppText variant="name" numberOfLines={2}>
        {title}
      </AppText>
      {subtitle !== "" && (
        <AppText variant="meta" color="muted" numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
    </View>
    <View className="items-end">
      <AppText variant="heading" color={valueColor}>
        {value}
      </AppText>
      <AppText variant="label" color="muted" maxFontSizeMultiplier={1.3}>
        {valueLabel}
      </AppText>
    </View>
  </Pressable>
);

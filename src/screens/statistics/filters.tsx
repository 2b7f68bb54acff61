import { Pressable, View } from "react-native";

import { AppText, Chip, Icon, requestOption } from "../../components";
import {
  DISPOSITION_LABELS,
  getFirearmName,
  getModelName,
  sortFirearms,
} from "../../domain/firearm";
import type { StatisticsPeriod } from "../../types/records";
import type { FirearmIdentity } from "../../types/statistics";
import { joinDetails } from "../../utils/format-text";

const ALL_FIREARMS_LABEL = "All firearms";

const PERIOD_OPTIONS = [
  { value: "threeMonths", label: "3M", accessibilityLabel: "Last 3 months" },
  { value: "sixMonths", label: "6M", accessibilityLabel: "Last 6 months" },
  { value: "twelveMonths", label: "12M", accessibilityLabel: "Last 12 months" },
  { value: "yearToDate", label: "YTD", accessibilityLabel: "Year to date" },
  { value: "allTime", label: "ALL", accessibilityLabel: "All time" },
] as const;

type PeriodProps = { period: StatisticsPeriod; onChange: (period: StatisticsPeriod) => void };

export const PeriodFilter = ({ period, onChange }: PeriodProps) => (
  <View role="radiogroup" aria-label="Period" className="flex-row flex-wrap gap-1.5 px-4 pb-1.5">
    {PERIOD_OPTIONS.map(({ value, ...labels }) => (
      <Chip
        key={value}
        {...labels}
        isSelected={value === period}
        onPress={() => onChange(value)}
        className="grow"
      />
    ))}
  </View>
);

type FirearmProps = {
  firearms: FirearmIdentity[];
  firearm: FirearmIdentity | null;
  onChange: (firearmId: string | null) => void;
};

const toOption = (firearm: FirearmIdentity) => ({
  value: firearm.id,
  label: getFirearmName(firearm),
  detail: joinDetails(
    firearm.nickname !== null && getModelName(firearm),
    firearm.caliber,
    firearm.disposition && DISPOSITION_LABELS[firearm.disposition],
  ),
});

export const FirearmSelector = ({ firearms, firearm, onChange }: FirearmProps) => {
  const name = firearm ? getFirearmName(firearm) : ALL_FIREARMS_LABEL;

  const selectFirearm = async () => {
    const firearmId = await requestOption<string | null>({
      title: "Firearm",
      options: [
        { value: null, label: ALL_FIREARMS_LABEL },
        ...sortFirearms(firearms).map(toOption),
      ],
      selectedValue: firearm?.id ?? null,
    });
    if (firearmId !== undefined) {
      onChange(firearmId);
    }
  };

  return (
    <Pressable
      role="button"
      aria-label={`Firearm: ${name}`}
      onPress={selectFirearm}
      className={`mb-2.5 min-h-12 flex-row items-center gap-2.5 border px-3 py-1.5 active:bg-divider ${
        firearm ? "border-primary" : "border-outline"
      }`}
    >
      <Icon name="firearm" size={20} color={firearm ? "primary" : "muted"} />
      <AppText variant="input" numberOfLines={2} className="flex-1">
        {name}
      </AppText>
      <Icon name="expand" size={18} />
    </Pressable>
  );
};

import { View } from "react-native";

import { AppText } from "../app-text/AppText";
import { SectionHeader } from "../section-header/SectionHeader";

type Props = {
  title: string;
  /** Properties without a value are left out, and so is a list without any. */
  valuesByLabel: Record<string, string | null>;
};

export const PropertyList = ({ title, valuesByLabel }: Props) => {
  const properties = Object.entries(valuesByLabel).filter(([, value]) => value);
  if (properties.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader title={title} className="mb-1 mt-5" />
      {properties.map(([label, value]) => (
        <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-4 py-1">
          <AppText color="muted">{label}</AppText>
          <AppText className="shrink">{value}</AppText>
        </View>
      ))}
    </View>
  );
};

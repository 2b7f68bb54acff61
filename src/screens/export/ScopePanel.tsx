import { View } from "react-native";

import { Panel, SectionHeader, Stat } from "../../components";
import type { ExportCounts } from "../../types/export";
import { formatCount, pluralize, UNKNOWN_VALUE } from "../../utils/format-number";

const STATS = [
  { name: "firearmCount", singular: "Firearm", plural: "Firearms" },
  { name: "lotCount", singular: "Ammo lot", plural: "Ammo lots" },
  { name: "sessionCount", singular: "Session", plural: "Sessions" },
  { name: "eventCount", singular: "Maintenance", plural: "Maintenance" },
] as const;

type Props = {
  /** Undefined while the scope is incomplete or still being counted. */
  counts: ExportCounts | undefined;
};

export const ScopePanel = ({ counts }: Props) => (
  <Panel>
    <SectionHeader title="In this export" className="mb-1" />
    <View className="flex-row flex-wrap gap-y-2">
      {STATS.map(({ name, singular, plural }) => (
        <Stat
          key={name}
          label={pluralize(counts?.[name] ?? 0, singular, plural)}
          value={counts ? formatCount(counts[name]) : UNKNOWN_VALUE}
          color={counts?.[name] ? "primary" : "muted"}
          className="min-w-[50%]"
        />
      ))}
    </View>
  </Panel>
);

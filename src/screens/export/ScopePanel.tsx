import { View } from "react-native";

import { Panel, SectionHeader, Stat } from "../../components";
import type { ExportCounts } from "../../types/export";
import { formatCount, UNKNOWN_VALUE } from "../../utils/format-number";

const STATS = [
  { name: "firearmCount", label: "Firearms" },
  { name: "lotCount", label: "Ammo lots" },
  { name: "sessionCount", label: "Sessions" },
  { name: "eventCount", label: "Maintenance" },
] as const;

type Props = {
  /** Undefined while the scope is incomplete or still being counted. */
  counts: ExportCounts | undefined;
};

export const ScopePanel = ({ counts }: Props) => (
  <Panel>
    <SectionHeader title="In this export" className="mb-1" />
    <View className="flex-row flex-wrap gap-y-2">
      {STATS.map(({ name, label }) => (
        <Stat
          key={name}
          label={label}
          value={counts ? formatCount(counts[name]) : UNKNOWN_VALUE}
          color={counts?.[name] ? "primary" : "muted"}
          className="min-w-[50%]"
        />
      ))}
    </View>
  </Panel>
);

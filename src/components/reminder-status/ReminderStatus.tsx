import { View } from "react-native";

import type { ReminderState, ReminderStatus } from "../../domain/reminder-status";
import { formatElapsed, formatProgress } from "../../domain/reminder-text";
import type { ColorName } from "../../theme/tokens";
import { AppText } from "../app-text/AppText";
import { Badge, type BadgeTone } from "../badge/Badge";
import { Meter } from "../meter/Meter";

export const REMINDER_COLORS: Record<ReminderState, ColorName> = {
  overdue: "danger",
  due: "danger",
  dueSoon: "warning",
  upcoming: "primary",
  paused: "outline",
};

const BADGES: Record<ReminderState, { label: string; tone: BadgeTone } | null> = {
  overdue: { label: "Overdue", tone: "danger" },
  due: { label: "Due now", tone: "danger" },
  dueSoon: { label: "Due soon", tone: "warning" },
  upcoming: null,
  paused: { label: "Paused", tone: "muted" },
};

export const ReminderBadge = ({ state }: { state: ReminderState }) => {
  const badge = BADGES[state];
  return badge && <Badge {...badge} />;
};

type MeterProps = {
  status: ReminderStatus;
  /** States only the most urgent interval. */
  isCompact?: boolean;
};

export const ReminderMeter = ({ status, isCompact = false }: MeterProps) => (
  <View className="gap-1.5">
    <Meter ratio={status.ratio} color={REMINDER_COLORS[status.state]} />
    <AppText variant="meta" color={isCompact ? "foreground" : "muted"}>
      {status.progress
        .slice(0, isCompact ? 1 : undefined)
        .map((progress, index) =>
          index === 0 ? formatProgress(progress) : formatElapsed(progress),
        )
        .join("\n")}
    </AppText>
  </View>
);

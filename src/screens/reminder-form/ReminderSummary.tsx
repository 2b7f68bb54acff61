import { View } from "react-native";

import { AppText, Panel, ReminderBadge, ReminderMeter } from "../../components";
import { getFirearmName } from "../../domain/firearm";
import type { ReminderStatus } from "../../domain/reminder-status";
import { formatDate } from "../../utils/format-date";

type Props = { status: ReminderStatus };

export const ReminderSummary = ({ status }: Props) => {
  const { lastDoneAt } = status.reminder;

  return (
    <Panel className="gap-2">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <AppText variant="name">{getFirearmName(status.reminder)}</AppText>
          <AppText variant="meta" color="muted">
            {lastDoneAt ? `Last done ${formatDate(lastDoneAt)}` : "Not logged yet"}
          </AppText>
        </View>
        <ReminderBadge state={status.state} />
      </View>
      <ReminderMeter status={status} />
    </Panel>
  );
};

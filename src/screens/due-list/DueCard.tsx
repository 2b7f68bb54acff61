import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { AppText, Button, REMINDER_COLORS, ReminderBadge, ReminderMeter } from "../../components";
import { getFirearmName } from "../../domain/firearm";
import type { ReminderStatus } from "../../domain/reminder-status";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";
import { COLORS } from "../../theme/tokens";

type Props = { status: ReminderStatus };

export const DueCard = ({ status }: Props) => {
  const openCreateForm = useOpenCreateForm();
  const navigation = useNavigation();
  const { firearmId, title, kind, part } = status.reminder;
  const firearmName = getFirearmName(status.reminder);

  return (
    <View className="flex-row border border-divider bg-surface">
      <View
        className="-my-px -ml-px w-1"
        style={{ backgroundColor: COLORS[REMINDER_COLORS[status.state]] }}
      />
      <Pressable
        role="button"
        onPress={() => navigation.navigate("FirearmDetail", { firearmId })}
        className="flex-1 gap-1.5 py-3 pl-3 pr-2 active:bg-divider"
      >
        <View>
          <AppText variant="name" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="meta" color="muted" numberOfLines={2}>
            {firearmName}
          </AppText>
        </View>
        <ReminderMeter status={status} isCompact />
      </Pressable>
      <View className="items-end justify-between gap-2 py-3 pr-3">
        <ReminderBadge state={status.state} />
        <Button
          variant="outlined"
          label="Log"
          accessibilityLabel={`Log ${title} for ${firearmName}`}
          onPress={() => openCreateForm("MaintenanceForm", { firearmId, kind, part })}
          className="self-stretch"
        />
      </View>
    </View>
  );
};

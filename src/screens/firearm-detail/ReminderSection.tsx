import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { AppText, Button, ReminderBadge, ReminderMeter, SectionHeader } from "../../components";
import type { ReminderStatus } from "../../domain/reminder-status";
import type { Firearm } from "../../types/records";

import { SuggestedReminders } from "./SuggestedReminders";

type Props = { firearm: Firearm; reminders: ReminderStatus[] };

export const ReminderSection = ({ firearm, reminders }: Props) => {
  const navigation = useNavigation();
  const openForm = (reminderId?: string) =>
    navigation.navigate("ReminderForm", { firearmId: firearm.id, reminderId });

  return (
    <View>
      <SectionHeader title="Reminders" className="-mb-1 mt-2">
        <Button
          variant="plain"
          icon="plus"
          label="Add"
          accessibilityLabel="Add reminder"
          onPress={openForm}
          className="-mr-3"
        />
      </SectionHeader>
      {reminders.map((status) => (
        <Pressable
          key={status.reminder.id}
          role="button"
          onPress={() => openForm(status.reminder.id)}
          className="gap-1.5 py-1.5 active:bg-divider"
        >
          <View className="flex-row items-center gap-2">
            <AppText variant="name" numberOfLines={2} className="flex-1">
              {status.reminder.title}
            </AppText>
            <ReminderBadge state={status.state} />
          </View>
          <ReminderMeter status={status} />
        </Pressable>
      ))}
      {reminders.length === 0 && <SuggestedReminders firearm={firearm} />}
    </View>
  );
};

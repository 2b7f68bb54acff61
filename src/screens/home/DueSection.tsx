import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { AppText, Button, Card, Icon, SectionHeader } from "../../components";
import { getFirearmName } from "../../domain/firearm";
import type { ReminderStatus } from "../../domain/reminder-status";
import { formatProgress } from "../../domain/reminder-text";
import { formatCount } from "../../utils/format-number";
import { DueCard } from "../due-list/DueCard";

const VISIBLE_DUE_COUNT = 5;

const NothingDueCard = ({ nextReminder }: { nextReminder: ReminderStatus | null }) => {
  const navigation = useNavigation();
  const [progress] = nextReminder?.progress ?? [];

  const openNext = () =>
    nextReminder
      ? navigation.navigate("FirearmDetail", { firearmId: nextReminder.reminder.firearmId })
      : navigation.navigate("Tabs", { screen: "Firearms" });

  return (
    <Card onPress={openNext} className="flex-row items-center gap-3">
      <Icon name="check" color="primary" />
      <View className="flex-1">
        <AppText variant="name">Nothing is due</AppText>
        <AppText variant="meta" color="muted">
          {nextReminder
            ? `Next: ${nextReminder.reminder.title}, ${getFirearmName(nextReminder.reminder)}`
            : "Open a firearm to add reminders by rounds or by days."}
        </AppText>
        {progress && <AppText variant="meta">{formatProgress(progress)}</AppText>}
      </View>
      <Icon name="forward" size={18} />
    </Card>
  );
};

type Props = { dueReminders: ReminderStatus[]; nextReminder: ReminderStatus | null };

export const DueSection = ({ dueReminders, nextReminder }: Props) => {
  const navigation = useNavigation();
  const dueCount = formatCount(dueReminders.length);

  return (
    <View className="gap-2.5">
      <SectionHeader
        title="Due"
        detail={dueReminders.length > 0 ? dueCount : undefined}
        className="-mb-0.5 mt-5"
      />
      {dueReminders.slice(0, VISIBLE_DUE_COUNT).map((status) => (
        <DueCard key={status.reminder.id} status={status} />
      ))}
      {dueReminders.length > VISIBLE_DUE_COUNT && (
        <Button
          variant="outlined"
          label={`Show all ${dueCount}`}
          onPress={() => navigation.navigate("DueList")}
        />
      )}
      {dueReminders.length === 0 && <NothingDueCard nextReminder={nextReminder} />}
    </View>
  );
};

import { View } from "react-native";

import { AppText, Button, Card } from "../../components";
import { listSuggestedSchedules } from "../../domain/schedule-catalog";
import { runAction } from "../../hooks/run-action";
import { showToast } from "../../hooks/toast-store";
import { useServices } from "../../hooks/use-services";
import type { Firearm } from "../../types/records";
import { formatQuantity } from "../../utils/format-number";

import { requestSchedules } from "./request-schedules";

type Props = { firearm: Firearm };

export const SuggestedReminders = ({ firearm }: Props) => {
  const { reminders } = useServices();
  const schedules = listSuggestedSchedules(firearm.type);

  const addReminders = async () => {
    const checkedSchedules = await requestSchedules(schedules);
    if (checkedSchedules) {
      await reminders.addSuggestedReminders(firearm.id, checkedSchedules);
      showToast(`${formatQuantity(checkedSchedules.length, "reminder")} added.`);
    }
  };

  return (
    <Card className="gap-2.5">
      <View>
        <AppText variant="name">No reminders yet</AppText>
        <AppText variant="meta" color="muted">
          Know when care is due. Suggested:{" "}
          {schedules.map(({ title }) => title.toLowerCase()).join(", ")}.
        </AppText>
      </View>
      <Button
        variant="outlined"
        label="Review suggestions"
        onPress={() => runAction(addReminders)}
      />
    </Card>
  );
};

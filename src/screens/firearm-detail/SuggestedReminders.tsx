import { useState } from "react";

import { Button, Card, ScheduleDisclaimer, ScheduleOption } from "../../components";
import { listSuggestedSchedules } from "../../domain/schedule-catalog";
import { runAction } from "../../hooks/run-action";
import { showToast } from "../../hooks/toast-store";
import { useServices } from "../../hooks/use-services";
import type { Firearm } from "../../types/records";
import { toggleItem } from "../../utils/collections";
import { formatQuantity } from "../../utils/format-number";

type Props = { firearm: Firearm };

export const SuggestedReminders = ({ firearm }: Props) => {
  const { reminders } = useServices();
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const schedules = listSuggestedSchedules(firearm.type);
  const checkedSchedules = schedules.filter(({ id }) => !uncheckedIds.includes(id));
  const checkedCount = formatQuantity(checkedSchedules.length, "reminder");

  const addReminders = async () => {
    await reminders.addSuggestedReminders(firearm.id, checkedSchedules);
    showToast(`${checkedCount} added.`);
  };

  return (
    <Card className="gap-1">
      <ScheduleDisclaimer />
      {schedules.map((schedule) => (
        <ScheduleOption
          key={schedule.id}
          role="checkbox"
          schedule={schedule}
          isOn={checkedSchedules.includes(schedule)}
          onChange={() => setUncheckedIds(toggleItem(uncheckedIds, schedule.id))}
        />
      ))}
      <Button
        variant="outlined"
        icon="plus"
        label={`Add ${checkedCount}`}
        isDisabled={checkedSchedules.length === 0}
        onPress={() => runAction(addReminders)}
      />
    </Card>
  );
};

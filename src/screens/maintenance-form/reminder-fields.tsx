import { useController, useWatch } from "react-hook-form";

import { Card, FieldFrame, SuggestingField, ToggleRow } from "../../components";
import { matchesReminder } from "../../domain/maintenance";
import type { ReminderStatus } from "../../domain/reminder-status";
import { formatInterval } from "../../domain/reminder-text";
import type { Form } from "../../hooks/use-schema-form";
import type { ReminderWithHistory } from "../../types/views";
import { removeDuplicates, toggleItem } from "../../utils/collections";
import { formatDate } from "../../utils/format-date";
import type { MaintenanceFormValues, MaintenanceInput } from "../../validation/maintenance-forms";

type Props = { form: Form<MaintenanceFormValues, MaintenanceInput>; reminders: ReminderStatus[] };

const useFirearmReminders = ({ form, reminders }: Props): ReminderWithHistory[] => {
  const firearmId = useWatch({ control: form.control, name: "firearmId" });
  return reminders
    .map(({ reminder }) => reminder)
    .filter((reminder) => reminder.firearmId === firearmId);
};

export const PartField = (props: Props) => {
  const kind = useWatch({ control: props.form.control, name: "kind" });
  const parts = removeDuplicates(useFirearmReminders(props).flatMap(({ part }) => part ?? []));

  return (
    kind === "partReplacement" && (
      <SuggestingField
        form={props.form}
        name="part"
        label="Part name"
        autoCapitalize="sentences"
        suggestions={parts}
      />
    )
  );
};

export const ReminderChecklist = (props: Props) => {
  const { control } = props.form;
  const [kind, part, date] = useWatch({ control, name: ["kind", "part", "date"] });
  const {
    field: { value: skippedIds, onChange },
  } = useController({ control, name: "skippedReminderIds" });
  const reminders = useFirearmReminders(props).filter((reminder) =>
    matchesReminder({ kind, part }, reminder),
  );

  return (
    reminders.length > 0 && (
      <FieldFrame label="Saving resets">
        <Card>
          {reminders.map((reminder) => (
            <ToggleRow
              key={reminder.id}
              role="checkbox"
              label={reminder.title}
              detail={
                reminder.lastDoneAt !== null && reminder.lastDoneAt > date
                  ? `Keeps counting from ${formatDate(reminder.lastDoneAt)}`
                  : formatInterval(reminder)
              }
              isOn={!skippedIds.includes(reminder.id)}
              onChange={() => onChange(toggleItem(skippedIds, reminder.id))}
            />
          ))}
        </Card>
      </FieldFrame>
    )
  );
};

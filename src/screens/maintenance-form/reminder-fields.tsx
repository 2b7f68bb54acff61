import { useController, useWatch } from "react-hook-form";

import { Card, FieldFrame, InlineMessage, SuggestingField, ToggleRow } from "../../components";
import { matchesReminder } from "../../domain/maintenance";
import type { ReminderStatus } from "../../domain/reminder-status";
import { formatInterval } from "../../domain/reminder-text";
import type { Form } from "../../hooks/use-schema-form";
import type { DateString } from "../../types/records";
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

const listPartNames = (reminders: ReminderWithHistory[]): string[] =>
  removeDuplicates(reminders.flatMap(({ part }) => part ?? []));

export const PartField = (props: Props) => {
  const kind = useWatch({ control: props.form.control, name: "kind" });
  const parts = listPartNames(useFirearmReminders(props));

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

type ChecklistProps = Props & {
  /** The stored date of the event that is being edited. */
  savedDate?: DateString;
};

export const ReminderChecklist = ({ savedDate, ...props }: ChecklistProps) => {
  const { control } = props.form;
  const [kind, part, date] = useWatch({ control, name: ["kind", "part", "date"] });
  const {
    field: { value: skippedIds, onChange },
  } = useController({ control, name: "skippedReminderIds" });
  const kindReminders = useFirearmReminders(props).filter((reminder) => reminder.kind === kind);
  const reminders = kindReminders.filter((reminder) => matchesReminder({ kind, part }, reminder));

  const describeEffect = ({ lastDoneAt, ...reminder }: ReminderWithHistory) =>
    lastDoneAt !== null && lastDoneAt > date && lastDoneAt !== savedDate
      ? `Keeps counting from ${formatDate(lastDoneAt)}`
      : formatInterval(reminder);

  if (reminders.length === 0) {
    const parts = listPartNames(kindReminders).join(", ");
    return (
      parts !== "" &&
      part.trim() !== "" && (
        <InlineMessage tone="muted" text={`This resets no reminder. Yours are for: ${parts}.`} />
      )
    );
  }

  return (
    <FieldFrame label="Saving resets">
      <Card>
        {reminders.map((reminder) => (
          <ToggleRow
            key={reminder.id}
            role="checkbox"
            label={reminder.title}
            detail={describeEffect(reminder)}
            isOn={!skippedIds.includes(reminder.id)}
            onChange={() => onChange(toggleItem(skippedIds, reminder.id))}
          />
        ))}
      </Card>
    </FieldFrame>
  );
};

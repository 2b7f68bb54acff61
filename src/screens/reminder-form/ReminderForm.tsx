import { Watch } from "react-hook-form";

import { CountField, FormScreen, RadioField, TextField, ToggleField } from "../../components";
import { MAINTENANCE_KIND_LABELS } from "../../domain/maintenance";
import { useLeaveWithToast } from "../../hooks/use-leave-with-toast";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import type { ReminderFormContext } from "../../services/reminders/reminder-service";
import { reminderFormSchema } from "../../validation/maintenance-forms";

import { ReminderSummary } from "./ReminderSummary";
import { toScheduleValues } from "./schedule-values";
import { SchedulePicker } from "./SchedulePicker";

type Props = { title: string; reminderId: string; data: ReminderFormContext };

export const ReminderForm = ({
  title,
  reminderId,
  data: { firearm, status, suggestions },
}: Props) => {
  const { reminders } = useServices();
  const leaveWithToast = useLeaveWithToast();
  const form = useSchemaForm(reminderFormSchema, () => ({
    ...toScheduleValues(status?.reminder),
    firearmId: firearm.id,
    catalogId: status?.reminder.catalogId ?? null,
    active: status?.reminder.active ?? true,
  }));

  // "Enter rounds, days or both" sits under the rounds, but typing the days also answers it.
  const revalidateRounds = () => {
    if (form.getFieldState("everyRounds").invalid) {
      void form.trigger("everyRounds");
    }
  };

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel="Save reminder"
      onSave={(input) => reminders.saveReminder(reminderId, input)}
      onSaved={(_result, { active }) =>
        leaveWithToast(active ? "Reminder saved." : "Reminder paused.")
      }
      deletion={
        status && {
          label: "Delete reminder",
          question: "Delete this reminder?",
          consequence: "Its notifications stop. The maintenance history doesn't change.",
          onDelete: () => reminders.deleteReminder(reminderId),
          onDeleted: () => leaveWithToast("Reminder deleted."),
        }
      }
    >
      {status ? (
        <>
          <ReminderSummary status={status} />
          <ToggleField
            form={form}
            name="active"
            role="switch"
            label="Active"
            detail="A paused reminder keeps counting, but never comes due."
          />
        </>
      ) : (
        <SchedulePicker form={form} suggestions={suggestions} />
      )}
      <TextField form={form} name="title" label="Title" />
      <RadioField
        form={form}
        name="kind"
        label="Kind"
        labelsByValue={MAINTENANCE_KIND_LABELS}
        hint="Logging this kind of maintenance resets the reminder."
      />
      <Watch
        control={form.control}
        name="kind"
        render={(kind) =>
          kind === "partReplacement" && (
            <TextField
              form={form}
              name="part"
              label="Part name"
              placeholder="Any part"
              hint="With a name, only replacing that part resets it."
            />
          )
        }
      />
      <CountField
        form={form}
        name="everyRounds"
        nextName="everyDays"
        label="Round interval"
        unit="rounds"
      />
      <CountField
        form={form}
        name="everyDays"
        label="Time interval"
        unit="days"
        onChangeText={revalidateRounds}
        hint="Fill in one or both: whichever comes first counts. Until this work is first logged, days count from when you got the firearm."
      />
    </FormScreen>
  );
};

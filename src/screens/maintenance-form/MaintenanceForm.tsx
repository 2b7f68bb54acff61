import {
  DateField,
  FirearmField,
  FormScreen,
  MoneyField,
  NotesField,
  RadioField,
  SectionHeader,
} from "../../components";
import { isOwned } from "../../domain/firearm";
import { getEventTime, getKindSubject, MAINTENANCE_KIND_LABELS } from "../../domain/maintenance";
import { useLeaveWithToast } from "../../hooks/use-leave-with-toast";
import { useNow } from "../../hooks/use-now";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import type { MaintenanceFormContext } from "../../services/maintenance/maintenance-service";
import type { StackParams } from "../../types/navigation";
import { toDateString } from "../../utils/dates";
import { formatPlainAmount } from "../../utils/money";
import { maintenanceFormSchema } from "../../validation/maintenance-forms";

import { PartField, ReminderChecklist } from "./reminder-fields";
import { TimeField } from "./TimeField";

type Props = {
  title: string;
  eventId: string;
  params: StackParams["MaintenanceForm"];
  data: MaintenanceFormContext;
};

export const MaintenanceForm = ({ title, eventId, params, data }: Props) => {
  const { event, firearms, reminders, currency } = data;
  const { maintenance } = useServices();
  const leaveWithToast = useLeaveWithToast();
  const now = useNow();
  const form = useSchemaForm(maintenanceFormSchema, () => ({
    firearmId: params.firearmId,
    kind: event?.kind ?? params.kind ?? "cleaning",
    part: event?.part ?? params.part ?? "",
    date: event?.date ?? toDateString(now),
    time: event && getEventTime(event),
    skippedReminderIds: event?.skippedReminderIds ?? [],
    cost: formatPlainAmount(event?.cost),
    notes: event?.notes ?? "",
  }));

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel="Save maintenance"
      onSave={(input) => maintenance.saveEvent(eventId, input)}
      onSaved={(_result, { kind }) =>
        leaveWithToast(`${getKindSubject(kind)} ${event ? "saved" : "logged"}.`)
      }
      deletion={
        event && {
          label: "Delete entry",
          question: "Delete this entry?",
          consequence: "Reminders that it reset count from the entry before it again.",
          onDelete: () => maintenance.deleteEvent(eventId),
          onDeleted: () => leaveWithToast("Entry deleted."),
        }
      }
    >
      <FirearmField form={form} name="firearmId" firearms={firearms} isSelectable={isOwned} />
      <RadioField form={form} name="kind" label="Kind" labelsByValue={MAINTENANCE_KIND_LABELS} />
      <PartField form={form} reminders={reminders} />
      <DateField form={form} name="date" label="Date" />
      <ReminderChecklist form={form} reminders={reminders} savedDate={event?.date} />
      <SectionHeader title="Optional" className="mt-1" />
      <TimeField form={form} />
      <MoneyField form={form} name="cost" label="Cost" unit={currency} />
      <NotesField form={form} name="notes" />
    </FormScreen>
  );
};

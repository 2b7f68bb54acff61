import { FallbackScreen } from "../../components";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useRecordId } from "../../hooks/use-record-id";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";

import { ReminderForm } from "./ReminderForm";

export const ReminderFormScreen = ({ route: { params } }: StackProps<"ReminderForm">) => {
  const reminderId = useRecordId(params.reminderId);
  const { reminders } = useServices();
  const { status, data } = useLiveQuery(reminders.loadReminderForm, params.firearmId, reminderId);
  const title = params.reminderId ? "Edit reminder" : "Add reminder";

  return data ? (
    <ReminderForm title={title} reminderId={reminderId} data={data} />
  ) : (
    <FallbackScreen title={title} status={status} />
  );
};

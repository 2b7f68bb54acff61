import { FallbackScreen } from "../../components";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useRecordId } from "../../hooks/use-record-id";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";

import { MaintenanceForm } from "./MaintenanceForm";

export const MaintenanceFormScreen = ({ route: { params } }: StackProps<"MaintenanceForm">) => {
  const eventId = useRecordId(params.eventId);
  const { status, data } = useLiveQuery(useServices().maintenance.loadMaintenanceForm, eventId);
  const title = params.eventId ? "Edit maintenance" : "Log maintenance";

  return data ? (
    <MaintenanceForm title={title} eventId={eventId} params={params} data={data} />
  ) : (
    <FallbackScreen title={title} status={status} />
  );
};

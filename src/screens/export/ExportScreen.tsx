import { Button, CenteredMessage, FallbackScreen, StackScreen } from "../../components";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";
import { useServices } from "../../hooks/use-services";

import { ExportForm } from "./ExportForm";

export const ExportScreen = () => {
  const { status, data } = useLiveQuery(useServices().exports.loadExportForm);
  const openCreateForm = useOpenCreateForm();

  if (!data) {
    return <FallbackScreen title="Export" status={status} />;
  }
  if (data.isLogEmpty) {
    return (
      <StackScreen title="Export">
        <CenteredMessage
          icon="share"
          title="Nothing to export yet"
          message="Add a firearm, and you can make a report for your insurer or your own files."
        >
          <Button
            icon="plus"
            label="Add firearm"
            onPress={() => openCreateForm("FirearmForm", {})}
          />
        </CenteredMessage>
      </StackScreen>
    );
  }
  return <ExportForm firearms={data.firearms} />;
};

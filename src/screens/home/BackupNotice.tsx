import { useNavigation } from "@react-navigation/native";

import { Button, Notice } from "../../components";
import { hasSyncStopped, SYNC_STATUS_TEXTS } from "../../domain/sync-status";
import { runAction } from "../../hooks/run-action";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useServices } from "../../hooks/use-services";
import { useSyncStatus } from "../../hooks/use-sync-status";

const MissingCopyNotice = () => {
  const navigation = useNavigation();
  const { transfer } = useServices();
  const { data: isCopyDue } = useLiveQuery(transfer.loadIsCopyDue);

  return (
    isCopyDue && (
      <Notice
        tone="muted"
        title="Keep a copy of your log"
        message="There is no recent copy, so losing this phone would lose records."
        className="mb-3.5"
        actions={
          <>
            <Button
              variant="plain"
              label="Dismiss"
              onPress={() => runAction(transfer.dismissCopyNotice)}
              className="grow"
            />
            <Button
              variant="outlined"
              label="Save a file"
              onPress={() => navigation.navigate("SaveFile")}
              className="grow"
            />
          </>
        }
      />
    )
  );
};

export const BackupNotice = () => {
  const navigation = useNavigation();
  const status = useSyncStatus();

  if (status === "off") {
    return <MissingCopyNotice />;
  }
  return (
    hasSyncStopped(status) && (
      <Notice
        tone="warning"
        title="Backup has stopped"
        message={SYNC_STATUS_TEXTS[status].message}
        className="mb-3.5"
        actions={
          <Button
            variant="outlined"
            label="Open backup"
            onPress={() => navigation.navigate("Backup")}
            className="grow"
          />
        }
      />
    )
  );
};

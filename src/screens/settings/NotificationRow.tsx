import { Button, LinkRow, Notice } from "../../components";
import { runAction } from "../../hooks/run-action";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useServices } from "../../hooks/use-services";
import type { PermissionState } from "../../types/adapters";

const PERMISSION_LABELS: Record<PermissionState, string> = {
  granted: "Allowed. They never name a firearm.",
  undetermined: "Not allowed yet",
  denied: "Not allowed",
};

export const NotificationRow = () => {
  const { notifications, adapters } = useServices();
  const { data: permission } = useLiveQuery(notifications.loadPermission);

  const changePermission = () =>
    runAction(
      permission === "undetermined"
        ? notifications.requestPermissionOnce
        : adapters.systemSettings.openSettings,
    );

  return (
    <>
      <LinkRow
        label="Notifications"
        detail={permission && PERMISSION_LABELS[permission]}
        onPress={changePermission}
      />
      {permission === "denied" && (
        <Notice
          tone="warning"
          title="Notifications are off"
          message="Reminders still show in the app, but nothing alerts you when care is due."
          actions={
            <Button
              variant="outlined"
              label="Open system settings"
              onPress={changePermission}
              className="grow"
            />
          }
          className="mb-2.5"
        />
      )}
    </>
  );
};

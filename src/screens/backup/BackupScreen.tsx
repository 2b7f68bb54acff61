import { ScrollView } from "react-native";
import { useStore } from "zustand";

import { Button, PAGE_SCROLL_PROPS, StackScreen } from "../../components";
import { SYNC_STATUS_TEXTS } from "../../domain/sync-status";
import { runAction } from "../../hooks/run-action";
import { showToast } from "../../hooks/toast-store";
import { useIsPro } from "../../hooks/use-is-pro";
import { useServices } from "../../hooks/use-services";
import { useSyncStatus } from "../../hooks/use-sync-status";
import { getSyncStatus } from "../../services/sync/sync-store";
import type { StackProps } from "../../types/navigation";

import { BackupIntroduction } from "./BackupIntroduction";
import { SyncStatusPanel } from "./SyncStatusPanel";
import { VaultOptions } from "./VaultOptions";

export const BackupScreen = ({ navigation }: StackProps<"Backup">) => {
  const { sync } = useServices();
  const membership = useStore(sync.store, (snapshot) => snapshot.membership);
  const status = useSyncStatus();
  const isPro = useIsPro();

  // The status panel may be scrolled out of view, and iOS does not announce its changes.
  const runFullSync = async () => {
    await sync.requestSync("full");
    const result = getSyncStatus(sync.store.getState(), isPro);
    if (result === "idle") {
      showToast("Sync finished.");
    } else if (result !== "off") {
      showToast(`${SYNC_STATUS_TEXTS[result].label}.`, "error");
    }
  };

  const renderActions = () => {
    if (!isPro) {
      return (
        <Button
          label="Upgrade"
          onPress={() => navigation.navigate("Upgrade", { reason: "sync" })}
          className="grow"
        />
      );
    }
    switch (membership.state) {
      case "none":
        return (
          <>
            <Button
              variant="outlined"
              label="Join vault"
              onPress={() => navigation.navigate("JoinVault")}
              className="grow"
            />
            <Button
              label="Create vault"
              onPress={() => navigation.navigate("CreateVault")}
              className="grow"
            />
          </>
        );
      case "removed":
        return (
          <Button
            label="Rejoin vault"
            onPress={() => navigation.navigate("JoinVault")}
            className="grow"
          />
        );
      case "member":
        return (
          <Button
            icon="sync"
            label="Sync now"
            isDisabled={status === "syncing"}
            onPress={() => runAction(runFullSync)}
            className="grow"
          />
        );
    }
  };

  return (
    <StackScreen title="Backup and sync" actions={renderActions()}>
      <ScrollView {...PAGE_SCROLL_PROPS}>
        {membership.state === "none" ? <BackupIntroduction /> : <SyncStatusPanel status={status} />}
        {membership.state === "member" && <VaultOptions />}
        {membership.state === "removed" && (
          <Button
            variant="outlined"
            label="Forget this vault"
            onPress={() => runAction(sync.leaveVault)}
            className="mt-5"
          />
        )}
      </ScrollView>
    </StackScreen>
  );
};

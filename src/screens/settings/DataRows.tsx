import { useNavigation } from "@react-navigation/native";

import { Badge, Divider, LinkRow } from "../../components";
import { SYNC_STATUS_TEXTS } from "../../domain/sync-status";
import { useDeviceSetting } from "../../hooks/use-device-setting";
import { useIsPro } from "../../hooks/use-is-pro";
import { useSyncStatus } from "../../hooks/use-sync-status";
import { formatDate } from "../../utils/format-date";

export const DataRows = () => {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const syncStatus = useSyncStatus();
  const fileSavedAt = useDeviceSetting("transferFileSavedAt");
  const proBadge = !isPro && <Badge tone="muted" label="Pro" />;

  const openExport = () =>
    isPro ? navigation.navigate("Export") : navigation.navigate("Upgrade", { reason: "export" });

  // A paused vault stays reachable without Pro, so that its owner can leave or delete it.
  const openBackup = () =>
    isPro || syncStatus !== "off"
      ? navigation.navigate("Backup")
      : navigation.navigate("Upgrade", { reason: "sync" });

  return (
    <>
      <LinkRow
        label="Backup and sync"
        detail={syncStatus === "idle" ? "On" : SYNC_STATUS_TEXTS[syncStatus].label}
        onPress={openBackup}
      >
        {proBadge}
      </LinkRow>
      <Divider />
      <LinkRow
        label="Transfer file"
        detail={fileSavedAt === null ? "None saved yet" : `Last saved ${formatDate(fileSavedAt)}`}
        onPress={() => navigation.navigate("Transfer")}
      />
      <Divider />
      <LinkRow label="Export" detail="A PDF report or CSV files" onPress={openExport}>
        {proBadge}
      </LinkRow>
      <Divider />
      <LinkRow
        label="Import a spreadsheet"
        detail="Firearms or ammunition from a CSV file"
        onPress={() => navigation.navigate("Import")}
      />
    </>
  );
};

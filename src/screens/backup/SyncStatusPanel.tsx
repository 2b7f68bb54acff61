import { View } from "react-native";
import { useStore } from "zustand";

import { AppText, Artwork, Notice, Panel, ProgressPanel, PropertyList } from "../../components";
import { hasSyncStopped, SYNC_STATUS_TEXTS, type SyncStatus } from "../../domain/sync-status";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useNow } from "../../hooks/use-now";
import { useServices } from "../../hooks/use-services";
import type { ColorName } from "../../theme/tokens";
import { formatRelativeDateTime } from "../../utils/format-date";
import { formatCount, formatQuantity } from "../../utils/format-number";

const getStatusColor = (status: SyncStatus): ColorName => {
  if (status === "waiting" || status === "paused") {
    return "warning";
  }
  return hasSyncStopped(status) ? "danger" : "primary";
};

type Props = { status: SyncStatus };

export const SyncStatusPanel = ({ status }: Props) => {
  const { sync } = useServices();
  const { data: summary } = useLiveQuery(sync.loadSyncSummary);
  const progress = useStore(sync.store, (snapshot) => snapshot.progress);
  const now = useNow();
  const { label, message } = SYNC_STATUS_TEXTS[status];
  const color = getStatusColor(status);

  return (
    <>
      <Panel hasGrid className="gap-3">
        <View className="flex-row items-center gap-4">
          <Artwork name="vault" width={64} height={64} color={color} />
          <AppText
            role="heading"
            aria-live="polite"
            variant="heading"
            color={color}
            className="flex-1"
          >
            {status === "idle" && summary?.pendingCount ? "Syncing shortly" : label}
          </AppText>
        </View>
        <AppText color="muted">{message}</AppText>
        {progress && <ProgressPanel {...progress} />}
      </Panel>
      {summary && summary.skippedRecordCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatQuantity(summary.skippedRecordCount, "record")} skipped`}
          message="What the server sent was damaged or altered, so it was not used. Your own records are unaffected."
          className="mt-3.5"
        />
      )}
      {summary && (
        <PropertyList
          title="Status"
          valuesByLabel={{
            "Last sync":
              summary.lastSyncAt === null
                ? "Not yet"
                : formatRelativeDateTime(summary.lastSyncAt, now),
            "Changes waiting": formatCount(summary.pendingCount),
          }}
        />
      )}
    </>
  );
};

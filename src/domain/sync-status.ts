/** How the latest sync went, or is going. */
export type SyncOutcome = "idle" | "syncing" | "waiting" | "vaultFull" | "updateNeeded" | "error";

export type SyncStatus = SyncOutcome | "off" | "paused" | "removed";

export const SYNC_STATUS_TEXTS: Record<SyncStatus, { label: string; message: string }> = {
  off: { label: "Off", message: "Your log exists only on this phone." },
  idle: { label: "Up to date", message: "Changes upload half a minute after you save them." },
  syncing: { label: "Syncing", message: "You can keep using the app." },
  waiting: {
    label: "Waiting for connection",
    message: "Your changes are safe on this phone, and upload once the server can be reached.",
  },
  paused: {
    label: "Paused",
    message: "Pro has ended, so sync is paused. Your records stay on this phone.",
  },
  removed: {
    label: "Removed from the vault",
    message: "The vault was deleted or no longer knows this phone. Your records are still here.",
  },
  vaultFull: {
    label: "Vault full",
    message: "New changes can't be uploaded. Save a transfer file to keep a copy of them.",
  },
  updateNeeded: {
    label: "Update the app",
    message: "Another phone uses a newer RangeTally. Update this one to go on syncing.",
  },
  error: {
    label: "Sync failed",
    message:
      "Your changes are safe on this phone. Try Sync now, and check that the phone has free storage.",
  },
};

/** True when backup does not resume until the owner acts. */
export const hasSyncStopped = (status: SyncStatus): boolean =>
  ["paused", "removed", "vaultFull", "updateNeeded", "error"].includes(status);

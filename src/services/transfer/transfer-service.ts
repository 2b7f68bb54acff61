import { millisecondsInDay } from "date-fns/constants";

import { getDeviceSettings } from "../../database/tables/device-settings";
import type { StoragePath } from "../../types/files";
import type { ProgressListener } from "../../types/progress";
import { toDateString } from "../../utils/dates";
import type { ServiceContext } from "../service-context";

import { inspectTransferFile, type UnlockedFile, unlockTransferFile } from "./read-transfer-file";
import { restoreTransferFile } from "./restore-transfer-file";
import { writeTransferFile } from "./write-transfer-file";

const PICKED_FILE_PATH: StoragePath = "temporary/picked.rangetally";
const NOTICE_MIN_ENTRY_COUNT = 10;
const NOTICE_INTERVAL_MS = 90 * millisecondsInDay;

export const createTransferService = (context: ServiceContext) => {
  const { database, clock, documents, files, limits, settings } = context;

  return {
    /** Resolves with the number of photos that were left out because their file is missing. */
    saveFile: async (passphrase: string, onProgress?: ProgressListener): Promise<number> => {
      const path: StoragePath = `temporary/RangeTally-${toDateString(clock.now())}.rangetally`;
      const missingPhotoCount = await writeTransferFile(
        context,
        path,
        passphrase,
        onProgress,
      ).catch(async (error: unknown) => {
        await files.deleteFile(path);
        throw error;
      });
      await documents.shareFile(path, "application/octet-stream");
      await settings.updateSettings({ transferFileSavedAt: clock.now() });
      return missingPhotoCount;
    },

    /** Resolves with the file's name, or null when none is picked. Rejects an unusable file. */
    pickFile: async (): Promise<string | null> => {
      const pickedFile = await documents.pickFile(PICKED_FILE_PATH);
      if (!pickedFile) {
        return null;
      }
      await inspectTransferFile(files, PICKED_FILE_PATH);
      return pickedFile.name;
    },

    unlockPickedFile: (passphrase: string, onProgress?: ProgressListener): Promise<UnlockedFile> =>
      unlockTransferFile(context, PICKED_FILE_PATH, passphrase, onProgress),

    restoreFile: (file: UnlockedFile, onProgress?: ProgressListener): Promise<void> =>
      restoreTransferFile(context, file, onProgress),

    dismissCopyNotice: (): Promise<void> =>
      settings.updateSettings({ copyNoticeDismissedAt: clock.now() }),

    /** Whether Home should suggest saving a copy, for a log that is in no vault. */
    loadIsCopyDue: async (): Promise<boolean> => {
      const { transferFileSavedAt, copyNoticeDismissedAt } = await database.read(getDeviceSettings);
      const noticeSuppressedAt = Math.max(transferFileSavedAt ?? 0, copyNoticeDismissedAt ?? 0);
      return (
        clock.now() - noticeSuppressedAt >= NOTICE_INTERVAL_MS &&
        (await limits.loadUsage()).entries >= NOTICE_MIN_ENTRY_COUNT
      );
    },
  };
};

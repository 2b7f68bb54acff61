import { useNavigation } from "@react-navigation/native";

import { requestConfirmation, useGuardedSave } from "../../components";
import { showToast } from "../../hooks/toast-store";
import { useServices } from "../../hooks/use-services";
import { useShowFailure } from "../../hooks/use-show-failure";
import { useTaskProgress } from "../../hooks/use-task-progress";
import type { ImportPreview } from "../../services/import/build-preview";
import type { RowSelection } from "../../services/import/import-service";
import type { StackProps } from "../../types/navigation";
import type { Progress } from "../../types/progress";
import { formatQuantity } from "../../utils/format-number";

import { formatRecordCount } from "./import-text";

const FAILURE_MESSAGE = "Couldn't import. Nothing was added, so try again.";
const TABS_BY_KIND = { firearms: "Firearms", lots: "Ammo" } as const;

type ImportSubmission = {
  submitImport: (preview: ImportPreview, selection: RowSelection) => Promise<void>;
  cancelImport: () => void;
  /** Null unless an import is running. */
  progress: Progress | null;
  /** Resolves with true at once when the owner has changed nothing. */
  confirmDiscard: () => Promise<boolean>;
};

const formatResult = (
  { settings, records, problems }: ImportPreview,
  addedCount: number,
): string => {
  const skippedCount = records.length + problems.length - addedCount;
  const result = `${formatRecordCount(settings.kind, addedCount)} added.`;
  return skippedCount === 0 ? result : `${result} ${formatQuantity(skippedCount, "row")} skipped.`;
};

/** Imports once, keeps the preview after a failure, and asks before changes are discarded. */
export const useImportSubmission = (hasChanges: boolean): ImportSubmission => {
  const navigation = useNavigation<StackProps<"Import">["navigation"]>();
  const { csvImport } = useServices();
  const showFailure = useShowFailure();
  const { progress, trackTask, cancelTask } = useTaskProgress();

  const confirmDiscard = async (): Promise<boolean> =>
    !hasChanges ||
    requestConfirmation({
      title: "Discard this import?",
      message: "Nothing has been added yet, and your choices for this file will be lost.",
      cancelLabel: "Keep editing",
      confirmLabel: "Discard",
      isDestructive: true,
    });

  const { runSaveOnce } = useGuardedSave(hasChanges, confirmDiscard);

  const submitImport: ImportSubmission["submitImport"] = (preview, selection) =>
    runSaveOnce(
      () => trackTask((onProgress) => csvImport.importRecords(preview, { selection, onProgress })),
      (addedCount) => {
        showToast(formatResult(preview, addedCount));
        navigation.popTo("Tabs", { screen: TABS_BY_KIND[preview.settings.kind] });
      },
    ).catch((error: unknown) => showFailure(error, FAILURE_MESSAGE));

  return { submitImport, cancelImport: cancelTask, progress, confirmDiscard };
};

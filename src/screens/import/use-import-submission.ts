import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

import { requestConfirmation } from "../../components";
import { showToast } from "../../hooks/toast-store";
import { useExclusiveAction } from "../../hooks/use-exclusive-action";
import { useServices } from "../../hooks/use-services";
import type { ImportPreview } from "../../services/import/build-preview";
import type { RowSelection } from "../../services/import/import-service";
import type { StackProps } from "../../types/navigation";
import { formatQuantity } from "../../utils/format-number";

import { formatRecordCount } from "./import-text";

type ImportSubmission = {
  submit: (preview: ImportPreview, selection: RowSelection) => Promise<void>;
  /** Null unless an import is running. */
  progressRatio: number | null;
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
  const { isRunning, runExclusively } = useExclusiveAction();
  const [progressRatio, setProgressRatio] = useState(0);
  // A ref, because the navigation after an import comes before the next render.
  const isFinishedRef = useRef(false);

  const confirmDiscard = async (): Promise<boolean> =>
    !hasChanges ||
    requestConfirmation({
      title: "Discard this import?",
      message: "Nothing has been added yet, and your choices for this file will be lost.",
      cancelLabel: "Keep editing",
      confirmLabel: "Discard",
      isDestructive: true,
    });

  usePreventRemove(hasChanges || isRunning, async ({ data }) => {
    if (isFinishedRef.current || (!isRunning && (await confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });

  const importRecords = async (preview: ImportPreview, selection: RowSelection): Promise<void> => {
    const addedCount = await csvImport.importRecords(preview, {
      selection,
      onProgress: setProgressRatio,
    });
    isFinishedRef.current = true;
    showToast(formatResult(preview, addedCount));
    navigation.popTo("Tabs", { screen: preview.settings.kind === "lots" ? "Ammo" : "Firearms" });
  };

  return {
    submit: async (preview, selection) => {
      if (!isFinishedRef.current) {
        await runExclusively(
          () => importRecords(preview, selection),
          "Couldn't import. Nothing was added, so try again.",
        );
      }
    },
    progressRatio: isRunning ? progressRatio : null,
    confirmDiscard,
  };
};

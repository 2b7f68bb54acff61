import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native";

import {
  Button,
  PAGE_SCROLL_PROPS,
  ProgressPanel,
  PromptPanel,
  PropertyList,
  StackScreen,
} from "../../components";
import { LIMIT_LABELS } from "../../domain/free-limits";
import { showToast } from "../../hooks/toast-store";
import { useExclusiveAction } from "../../hooks/use-exclusive-action";
import { useServices } from "../../hooks/use-services";
import { useTaskProgress } from "../../hooks/use-task-progress";
import { isPresentPhoto } from "../../services/transfer/file-format";
import type { UnlockedFile } from "../../services/transfer/read-transfer-file";
import type { StackProps } from "../../types/navigation";
import { formatDate } from "../../utils/format-date";
import { formatCount } from "../../utils/format-number";

type Props = { file: UnlockedFile };

export const RestorePreview = ({ file }: Props) => {
  const { transfer } = useServices();
  const navigation = useNavigation<StackProps<"RestoreFile">["navigation"]>();
  const { progress, trackTask, cancelTask } = useTaskProgress();
  const { isRunning, runExclusively } = useExclusiveAction();
  const { savedAt, counts, photos } = file.manifest;

  const restoreFile = async () => {
    await trackTask((onProgress) => transfer.restoreFile(file, onProgress));
    showToast("Restored. Newer changes on this phone were kept.");
    if (navigation.isFocused()) {
      navigation.popTo("Tabs", { screen: "Home" });
    }
  };

  return (
    <StackScreen
      title="Restore"
      actions={
        <>
          {progress && <ProgressPanel {...progress} onCancel={cancelTask} />}
          <Button
            label={isRunning ? "Restoring…" : "Merge into my log"}
            isDisabled={isRunning}
            onPress={() => runExclusively(restoreFile)}
            className="grow"
          />
        </>
      }
    >
      <ScrollView {...PAGE_SCROLL_PROPS}>
        <PromptPanel
          artwork="vault"
          title={`Saved ${formatDate(savedAt)}`}
          message="Where a record is both here and in the file, the newer version is kept. What you deleted since stays deleted."
        />
        <PropertyList
          title="In this file"
          valuesByLabel={{
            [LIMIT_LABELS.firearms]: formatCount(counts.firearms),
            [LIMIT_LABELS.lots]: formatCount(counts.lots),
            [LIMIT_LABELS.entries]: formatCount(counts.entries),
            Photos: formatCount(photos.filter(isPresentPhoto).length),
          }}
        />
      </ScrollView>
    </StackScreen>
  );
};

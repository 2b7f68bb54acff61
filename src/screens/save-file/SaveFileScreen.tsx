import { FormScreen, NewPassphraseFields, Notice, ProgressPanel } from "../../components";
import { useLeaveWithToast } from "../../hooks/use-leave-with-toast";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import { useTaskProgress } from "../../hooks/use-task-progress";
import { formatQuantity } from "../../utils/format-number";
import { newPassphraseFormSchema } from "../../validation/passphrase-forms";

const formatResult = (missingPhotoCount: number): string =>
  missingPhotoCount === 0
    ? "File created. Check that it arrived where you sent it."
    : `File created, without ${formatQuantity(missingPhotoCount, "missing photo")}.`;

export const SaveFileScreen = () => {
  const { transfer } = useServices();
  const leaveWithToast = useLeaveWithToast();
  const { progress, trackTask, cancelTask } = useTaskProgress();
  const form = useSchemaForm(newPassphraseFormSchema, () => ({ passphrase: "", confirmation: "" }));

  return (
    <FormScreen
      title="Save a file"
      form={form}
      saveLabel="Encrypt and share"
      summary={progress && <ProgressPanel {...progress} onCancel={cancelTask} />}
      onSave={({ passphrase }) =>
        trackTask((onProgress) => transfer.saveFile(passphrase, onProgress))
      }
      onSaved={(missingPhotoCount) => leaveWithToast(formatResult(missingPhotoCount))}
    >
      <NewPassphraseFields form={form} />
      <Notice
        tone="muted"
        title="Nobody can reset it"
        message="The file can't be opened without this passphrase. Keep both somewhere other than this phone."
      />
    </FormScreen>
  );
};

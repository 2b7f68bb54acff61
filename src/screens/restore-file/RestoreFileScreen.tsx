import { useState } from "react";

import { AppText, FormScreen, Panel, ProgressPanel, SecretField } from "../../components";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import { useTaskProgress } from "../../hooks/use-task-progress";
import type { UnlockedFile } from "../../services/transfer/read-transfer-file";
import type { StackProps } from "../../types/navigation";
import { passphraseFormSchema } from "../../validation/passphrase-forms";

import { RestorePreview } from "./RestorePreview";

export const RestoreFileScreen = ({ route: { params } }: StackProps<"RestoreFile">) => {
  const { transfer } = useServices();
  const [file, setFile] = useState<UnlockedFile | null>(null);
  const { progress, trackTask, cancelTask } = useTaskProgress();
  const form = useSchemaForm(passphraseFormSchema, () => ({ passphrase: "" }));

  if (file) {
    return <RestorePreview file={file} />;
  }

  return (
    <FormScreen
      title="Restore"
      form={form}
      saveLabel="Open file"
      savingLabel="Opening…"
      summary={progress && <ProgressPanel {...progress} onCancel={cancelTask} />}
      onSave={({ passphrase }) =>
        trackTask((onProgress) => transfer.unlockPickedFile(passphrase, onProgress))
      }
      onSaved={(unlockedFile) => setFile(unlockedFile)}
    >
      <Panel className="gap-1">
        <AppText variant="name">{params.fileName}</AppText>
        <AppText variant="meta" color="muted">
          You will see what it holds before anything changes.
        </AppText>
      </Panel>
      <SecretField form={form} name="passphrase" label="Passphrase" />
    </FormScreen>
  );
};

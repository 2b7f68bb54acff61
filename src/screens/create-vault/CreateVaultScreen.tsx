import { FormScreen, NewPassphraseFields, Notice, ProgressPanel } from "../../components";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import { useTaskProgress } from "../../hooks/use-task-progress";
import type { StackProps } from "../../types/navigation";
import { newPassphraseFormSchema } from "../../validation/passphrase-forms";

export const CreateVaultScreen = ({ navigation }: StackProps<"CreateVault">) => {
  const { sync } = useServices();
  const { progress, trackTask, cancelTask } = useTaskProgress();
  const form = useSchemaForm(newPassphraseFormSchema, () => ({ passphrase: "", confirmation: "" }));

  return (
    <FormScreen
      title="Create vault"
      form={form}
      saveLabel="Create vault"
      savingLabel="Creating…"
      summary={progress && <ProgressPanel {...progress} onCancel={cancelTask} />}
      onSave={({ passphrase }) =>
        trackTask((onProgress) => sync.createVault(passphrase, onProgress))
      }
      onSaved={() => navigation.replace("VaultCode")}
    >
      <NewPassphraseFields form={form} />
      <Notice
        tone="muted"
        title="Nobody can reset it"
        message="The passphrase never leaves this phone. Without it, not even we can read or recover your backup."
      />
    </FormScreen>
  );
};

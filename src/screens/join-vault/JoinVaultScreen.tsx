import { FormScreen, InlineMessage, ProgressPanel, SecretField, TextField } from "../../components";
import { useLeaveWithToast } from "../../hooks/use-leave-with-toast";
import { useSchemaForm } from "../../hooks/use-schema-form";
import { useServices } from "../../hooks/use-services";
import { useTaskProgress } from "../../hooks/use-task-progress";
import { splitVaultCode } from "../../utils/vault-code";
import { joinVaultFormSchema } from "../../validation/passphrase-forms";

export const JoinVaultScreen = () => {
  const { sync } = useServices();
  const leaveWithToast = useLeaveWithToast();
  const { progress, trackTask, cancelTask } = useTaskProgress();
  const form = useSchemaForm(joinVaultFormSchema, () => {
    const { membership } = sync.store.getState();
    return {
      code: membership.state === "removed" ? splitVaultCode(membership.code).join("-") : "",
      passphrase: "",
    };
  });

  return (
    <FormScreen
      title="Join vault"
      form={form}
      saveLabel="Join vault"
      savingLabel="Joining…"
      summary={progress && <ProgressPanel {...progress} onCancel={cancelTask} />}
      onSave={(input) => trackTask((onProgress) => sync.joinVault(input, onProgress))}
      onSaved={() => leaveWithToast("You joined the vault.")}
    >
      <TextField
        form={form}
        name="code"
        nextName="passphrase"
        label="Vault code"
        autoCapitalize="characters"
        hint="On your other phone: Settings, Backup and sync, Show vault code."
      />
      <SecretField form={form} name="passphrase" label="Passphrase" />
      <InlineMessage
        tone="muted"
        text="Records already on this phone are kept, and merged with the vault's."
      />
    </FormScreen>
  );
};

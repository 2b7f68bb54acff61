import { useNavigation } from "@react-navigation/native";

import {
  Button,
  DeleteRecordButton,
  Divider,
  LinkRow,
  requestConfirmation,
  SectionHeader,
} from "../../components";
import { runAction } from "../../hooks/run-action";
import { showToast } from "../../hooks/toast-store";
import { useServices } from "../../hooks/use-services";
import { SettingSwitch } from "../settings/SettingSwitch";

export const VaultOptions = () => {
  const navigation = useNavigation();
  const { sync } = useServices();

  const confirmAndLeave = async () => {
    const isConfirmed = await requestConfirmation({
      title: "Leave the vault?",
      message:
        "This phone keeps its records but stops backing them up. To come back, you need the vault code and the passphrase.",
      confirmLabel: "Leave",
    });
    if (isConfirmed) {
      await sync.leaveVault();
      showToast("You left the vault. Your records are still here.");
    }
  };

  return (
    <>
      <SectionHeader title="Vault" className="mt-5" />
      <LinkRow
        label="Show vault code"
        detail="For joining from another phone"
        onPress={() => navigation.navigate("VaultCode")}
      />
      <Divider />
      <LinkRow
        label="Photos are not synced"
        detail="A transfer file includes them"
        onPress={() => navigation.navigate("Transfer")}
      />
      <Divider />
      <SettingSwitch
        name="areDiagnosticsOn"
        label="Error reports"
        detail="A code without any id, when a sync fails"
      />
      <Button
        variant="outlined"
        label="Leave vault"
        onPress={() => runAction(confirmAndLeave)}
        className="-mb-3.5 mt-5"
      />
      <DeleteRecordButton
        label="Delete the backup"
        question="Delete the backup from the server?"
        consequence="The vault is erased for good, and sync stops on all your phones. Each phone keeps its own records."
        onDelete={sync.deleteVault}
        onDeleted={() => showToast("Backup deleted. Your records are still here.")}
      />
    </>
  );
};

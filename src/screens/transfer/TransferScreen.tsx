import { ScrollView } from "react-native";

import {
  Button,
  type Fact,
  FactList,
  PAGE_SCROLL_PROPS,
  PromptPanel,
  SectionHeader,
  StackScreen,
} from "../../components";
import { useDeviceSetting } from "../../hooks/use-device-setting";
import { useExclusiveAction } from "../../hooks/use-exclusive-action";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";
import { formatDate } from "../../utils/format-date";

const FACTS: Fact[] = [
  {
    icon: "lock",
    title: "Locked with a passphrase",
    detail: "You can keep the file in any drive, or send it to your new phone.",
  },
  {
    icon: "check",
    title: "Restoring merges",
    detail: "Nothing is doubled, and newer changes on this phone stay.",
  },
];

export const TransferScreen = ({ navigation }: StackProps<"Transfer">) => {
  const { transfer } = useServices();
  const savedAt = useDeviceSetting("transferFileSavedAt");
  const { isRunning, runExclusively } = useExclusiveAction();

  const pickFile = async () => {
    const fileName = await transfer.pickFile();
    if (fileName !== null) {
      navigation.navigate("RestoreFile", { fileName });
    }
  };

  return (
    <StackScreen
      title="Transfer file"
      actions={
        <>
          <Button
            variant="outlined"
            label="Restore"
            isDisabled={isRunning}
            onPress={() => runExclusively(pickFile, "Couldn't read that file.")}
            className="grow"
          />
          <Button
            icon="share"
            label="Save a file"
            onPress={() => navigation.navigate("SaveFile")}
            className="grow"
          />
        </>
      }
    >
      <ScrollView {...PAGE_SCROLL_PROPS}>
        <PromptPanel
          artwork="vault"
          title={savedAt === null ? "No file saved yet" : `Last saved ${formatDate(savedAt)}`}
          message="Your log is not in the phone's own backups. One file holds every record and photo."
        />
        <SectionHeader title="How it works" className="mt-5" />
        <FactList facts={FACTS} />
      </ScrollView>
    </StackScreen>
  );
};

import { useState } from "react";
import { AccessibilityInfo, ScrollView } from "react-native";

import {
  AppText,
  Button,
  type Fact,
  FactList,
  Notice,
  PAGE_SCROLL_PROPS,
  Panel,
  StackScreen,
} from "../../components";
import { useExclusiveAction } from "../../hooks/use-exclusive-action";
import { useServices } from "../../hooks/use-services";
import { IMPORT_LIMITS } from "../../services/import/file-checks";
import type { ImportFile } from "../../services/import/import-service";
import { getUserMessage } from "../../utils/errors";
import { formatCount } from "../../utils/format-number";

import { ExampleSheet } from "./ExampleSheet";

const FACTS: Fact[] = [
  { icon: "firearm", title: "Firearms", detail: "Need a make, a model and a caliber" },
  { icon: "ammo", title: "Ammunition", detail: "Needs a caliber, a brand, and rounds or boxes" },
  {
    icon: "eye",
    title: "You check it first",
    detail: "Nothing is added until you confirm. The file stays on this phone.",
  },
];

type Props = { onPicked: (file: ImportFile | null) => void };

export const FileChoice = ({ onPicked }: Props) => {
  const { csvImport } = useServices();
  const { isRunning, runExclusively } = useExclusiveAction();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const pickFile = async (): Promise<void> => {
    setErrorMessage(null);
    try {
      onPicked(await csvImport.pickFile());
    } catch (error) {
      const message = getUserMessage(
        error,
        "It couldn't be opened. Save a copy on this phone, then choose that copy.",
      );
      setErrorMessage(message);
      AccessibilityInfo.announceForAccessibility(message);
    }
  };

  return (
    <StackScreen
      title="Import"
      actions={
        <Button
          label={isRunning ? "Reading…" : "Choose a CSV file"}
          isDisabled={isRunning}
          onPress={() => runExclusively(pickFile)}
          className="grow"
        />
      }
    >
      {/* A new key scrolls back to the top, where the error appears. */}
      <ScrollView key={errorMessage} {...PAGE_SCROLL_PROPS}>
        {errorMessage !== null && (
          <Notice
            tone="danger"
            title="Can't import this file"
            message={errorMessage}
            className="mb-3.5"
          />
        )}
        <Panel hasGrid className="mb-2.5 gap-3.5">
          <ExampleSheet />
          <AppText role="heading" variant="heading">
            Bring your spreadsheet
          </AppText>
          <AppText color="muted" className="-mt-2.5">
            Save it as CSV, with one file for firearms and one for ammunition. Your own column names
            are fine.
          </AppText>
        </Panel>
        <FactList facts={FACTS} />
        <AppText variant="meta" color="muted" className="mt-3">
          Up to {IMPORT_LIMITS.megabytes} MB and {formatCount(IMPORT_LIMITS.rows)} rows a file.
        </AppText>
      </ScrollView>
    </StackScreen>
  );
};

import { useState } from "react";
import { ScrollView, View } from "react-native";

import {
  Button,
  FallbackScreen,
  PAGE_SCROLL_PROPS,
  ProgressPanel,
  StackScreen,
} from "../../components";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useServices } from "../../hooks/use-services";
import {
  type ImportFile,
  isRecordSelected,
  type RowSelection,
} from "../../services/import/import-service";
import { type ImportSettings, suggestSettings } from "../../services/import/import-settings";
import { isSameJson } from "../../utils/is-same-json";

import { DateOrderQuestion } from "./DateOrderQuestion";
import { FilePanel } from "./FilePanel";
import { formatRecordCount } from "./import-text";
import { PreviewList } from "./PreviewList";
import { PreviewSummary } from "./PreviewSummary";
import { useImportSubmission } from "./use-import-submission";

type Props = { file: ImportFile; onClose: () => void };

export const FileReview = ({ file, onClose }: Props) => {
  const { csvImport } = useServices();
  const [suggestedSettings] = useState(() => suggestSettings(file));
  const [settings, setSettings] = useState(suggestedSettings);
  const [selection, setSelection] = useState<RowSelection>(new Map());
  // The file stays out of the query's arguments, which are serialized on every render.
  const { status, data: preview } = useLiveQuery(
    (currentSettings: ImportSettings) => csvImport.loadPreview(file, currentSettings),
    settings,
  );
  const { submitImport, cancelImport, progress, confirmDiscard } = useImportSubmission(
    settings !== suggestedSettings || selection.size > 0,
  );

  if (!preview) {
    return <FallbackScreen title="Import" status={status} />;
  }

  const closeFile = async (): Promise<void> => {
    if (await confirmDiscard()) {
      onClose();
    }
  };

  if (preview.dateQuestion && !preview.settings.dateOrder) {
    return (
      <StackScreen title="Import">
        <ScrollView {...PAGE_SCROLL_PROPS}>
          <FilePanel file={file} onClose={closeFile} />
          <DateOrderQuestion
            question={preview.dateQuestion}
            settings={settings}
            onChange={setSettings}
          />
        </ScrollView>
      </StackScreen>
    );
  }

  const selectedCount = preview.records.filter((record) =>
    isRecordSelected(record, selection),
  ).length;
  const isStale = !isSameJson(preview.settings, settings);
  const addLabel =
    selectedCount === 0
      ? "Nothing to add"
      : `Add ${formatRecordCount(settings.kind, selectedCount)}`;

  return (
    <StackScreen
      title="Import"
      actions={
        progress === null ? (
          <Button
            label={isStale ? "Checking…" : addLabel}
            isDisabled={isStale || selectedCount === 0}
            onPress={() => submitImport(preview, selection)}
            className="grow"
          />
        ) : (
          <ProgressPanel {...progress} onCancel={cancelImport} />
        )
      }
    >
      <View className="flex-1" style={{ pointerEvents: progress === null ? "auto" : "none" }}>
        <PreviewList
          file={file}
          preview={preview}
          settings={settings}
          selection={selection}
          onChangeSettings={setSettings}
          onChangeSelection={setSelection}
          header={
            <FilePanel file={file} onClose={closeFile}>
              <PreviewSummary preview={preview} selectedCount={selectedCount} />
            </FilePanel>
          }
        />
      </View>
    </StackScreen>
  );
};

import { type ReactElement, useMemo, useState } from "react";
import { SectionList, View } from "react-native";

import {
  AppText,
  Button,
  Divider,
  EmptyListMessage,
  InlineMessage,
  PAGE_SCROLL_PROPS,
  SectionHeader,
  SegmentedTabs,
} from "../../components";
import type { ImportPreview, ImportRecord, RowProblem } from "../../services/import/build-preview";
import {
  type ImportFile,
  isRecordSelected,
  type RowSelection,
} from "../../services/import/import-service";
import type { ImportSettings } from "../../services/import/import-settings";

import { ColumnMapping } from "./ColumnMapping";
import { ColumnQuestions } from "./ColumnQuestions";
import { DateOrderQuestion } from "./DateOrderQuestion";
import { describeColumns } from "./import-text";
import { ProblemRow, RecordRow } from "./preview-rows";

const TAB_LABELS = { rows: "Rows", columns: "Columns" };

type Item = ImportRecord | RowProblem;
type Section = { key: string; title: string; hint?: string; data: Item[] };

const isRecord = (item: Item): item is ImportRecord => "input" in item;

const listSections = ({ records, problems, settings }: ImportPreview): Section[] =>
  [
    {
      key: "problems",
      title: "Problems",
      hint: "Skipped. Fix them in your file and import it again.",
      data: problems,
    },
    {
      key: "duplicates",
      title: "Likely duplicates",
      hint: "Skipped unless you tick them.",
      data: records.filter(({ duplicate }) => duplicate),
    },
    {
      key: "new",
      title: settings.kind === "lots" ? "New lots" : "New firearms",
      data: records.filter(({ duplicate }) => !duplicate),
    },
  ].filter(({ data }) => data.length > 0);

type Props = {
  header: ReactElement;
  file: ImportFile;
  preview: ImportPreview;
  settings: ImportSettings;
  selection: RowSelection;
  onChangeSettings: (settings: ImportSettings) => void;
  onChangeSelection: (selection: RowSelection) => void;
};

export const PreviewList = ({
  header,
  file,
  preview,
  settings,
  selection,
  onChangeSettings,
  onChangeSelection,
}: Props) => {
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>(
    preview.missingFields.length > 0 ? "columns" : "rows",
  );
  const sections = useMemo(() => listSections(preview), [preview]);
  const columns = useMemo(() => describeColumns(file, settings.fields), [file, settings.fields]);
  const unusedColumns = columns.filter(({ field, sample }) => !field && sample);
  const settingsProps = { settings, onChange: onChangeSettings };

  const selectRecords = (records: ImportRecord[], isSelected: boolean): void => {
    const changes = records.map(({ rowNumber }) => [rowNumber, isSelected] as const);
    onChangeSelection(new Map([...selection, ...changes]));
  };

  const renderSectionHeader = ({ title, hint, data }: Section) => {
    const records = data.filter(isRecord);
    const areAllSelected = records.every((record) => isRecordSelected(record, selection));
    const toggleLabel = areAllSelected ? "Untick all" : "Tick all";
    return (
      <View className="mt-3">
        <SectionHeader title={title} className="min-h-8">
          {records.length > 1 && (
            <Button
              variant="plain"
              label={toggleLabel}
              accessibilityLabel={`${toggleLabel} ${title.toLowerCase()}`}
              onPress={() => selectRecords(records, !areAllSelected)}
              className="-mr-3"
            />
          )}
        </SectionHeader>
        {hint && (
          <AppText variant="meta" color="muted">
            {hint}
          </AppText>
        )}
      </View>
    );
  };

  return (
    <SectionList<Item, Section>
      {...PAGE_SCROLL_PROPS}
      sections={tab === "rows" ? sections : []}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      stickySectionHeadersEnabled={false}
      ItemSeparatorComponent={Divider}
      renderSectionHeader={({ section }) => renderSectionHeader(section)}
      renderItem={({ item }) =>
        isRecord(item) ? (
          <RecordRow
            record={item}
            currency={preview.currency}
            isSelected={isRecordSelected(item, selection)}
            onChange={(isSelected) => selectRecords([item], isSelected)}
          />
        ) : (
          <ProblemRow problem={item} />
        )
      }
      ListHeaderComponent={
        <View>
          {header}
          <ColumnQuestions unusedColumns={unusedColumns} {...settingsProps} />
          <SegmentedTabs labelsByValue={TAB_LABELS} value={tab} onChange={setTab} />
          {tab === "rows" && unusedColumns.length > 0 && (
            <View className="mt-3">
              <InlineMessage
                tone="muted"
                text={`Columns not used: ${unusedColumns.map(({ name }) => name).join(", ")}`}
              />
            </View>
          )}
          {tab === "columns" && <ColumnMapping table={file} columns={columns} {...settingsProps} />}
          {tab === "columns" && preview.dateQuestion && (
            <DateOrderQuestion question={preview.dateQuestion} {...settingsProps} />
          )}
        </View>
      }
      ListEmptyComponent={
        tab === "rows" ? (
          <EmptyListMessage text="No rows to show yet. Under Columns, check what each column holds." />
        ) : undefined
      }
    />
  );
};

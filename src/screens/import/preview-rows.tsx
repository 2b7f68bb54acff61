import { View } from "react-native";

import { AppText, Icon, ToggleRow } from "../../components";
import type { ImportRecord, RowProblem } from "../../services/import/build-preview";
import { joinDetails } from "../../utils/format-text";

import { describeDuplicate, describeRecord } from "./import-text";

type RecordRowProps = {
  record: ImportRecord;
  currency: string;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
};

export const RecordRow = ({ record, currency, isSelected, onChange }: RecordRowProps) => {
  const { name, rounds, detail } = describeRecord(record, currency);
  const duplicateNote = describeDuplicate(record);

  return (
    <ToggleRow
      role="checkbox"
      label={name}
      detail={detail}
      accessibilityHint={joinDetails(record.input.caliber, rounds, duplicateNote, detail)}
      isOn={isSelected}
      onChange={onChange}
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="meta" className="shrink">
          {record.input.caliber}
        </AppText>
        <AppText variant="meta" color="primary">
          {rounds}
        </AppText>
      </View>
      {duplicateNote !== null && (
        <AppText variant="meta" color="warning">
          {duplicateNote}
        </AppText>
      )}
    </ToggleRow>
  );
};

type ProblemRowProps = { problem: RowProblem };

export const ProblemRow = ({ problem: { rowNumber, name, messages } }: ProblemRowProps) => (
  <View accessible className="flex-row gap-3 py-2">
    <View className="w-6 items-center pt-0.5">
      <Icon name="warning" color="danger" size={20} />
    </View>
    <View className="flex-1">
      <AppText variant="name" numberOfLines={2}>
        {joinDetails(`Row ${rowNumber}`, name)}
      </AppText>
      <AppText variant="meta" color="danger">
        {messages.join("\n")}
      </AppText>
    </View>
  </View>
);

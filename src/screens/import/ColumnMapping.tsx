import { Fragment } from "react";
import { View } from "react-native";

import {
  Badge,
  Divider,
  LinkRow,
  RadioChips,
  requestOption,
  SectionHeader,
} from "../../components";
import {
  getFieldLabel,
  type ImportField,
  type ImportKind,
  listFields,
} from "../../services/import/import-fields";
import {
  assignField,
  type ImportSettings,
  suggestSettings,
} from "../../services/import/import-settings";
import type { Table } from "../../services/import/parse-table";

import type { ColumnDescription } from "./import-text";

const KIND_LABELS: Record<ImportKind, string> = { firearms: "Firearms", lots: "Ammunition" };
const UNUSED_LABEL = "Not used";

type Props = {
  table: Table;
  columns: ColumnDescription[];
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => void;
};

export const ColumnMapping = ({ table, columns, settings, onChange }: Props) => {
  const usedCount = columns.filter(({ field }) => field).length;

  const changeKind = (kind: ImportKind): void => {
    if (kind !== settings.kind) {
      onChange({ ...suggestSettings(table, kind), dateOrder: settings.dateOrder });
    }
  };

  const chooseField = async (column: ColumnDescription): Promise<void> => {
    const field = await requestOption<ImportField | null>({
      title: column.name,
      selectedValue: column.field,
      options: [
        { value: null, label: UNUSED_LABEL },
        ...listFields(settings.kind).map(([value, { label }]) => {
          const otherColumn = columns.find((other) => other.field === value && other !== column);
          return { value, label, detail: otherColumn && `Now read from "${otherColumn.name}"` };
        }),
      ],
    });
    if (field !== undefined) {
      onChange(assignField(settings, column.columnIndex, field));
    }
  };

  return (
    <View>
      <SectionHeader title="This file lists" />
      <RadioChips
        label="This file lists"
        labelsByValue={KIND_LABELS}
        value={settings.kind}
        onChange={changeKind}
      />
      <SectionHeader
        title="Your columns"
        detail={`${usedCount} of ${columns.length} used`}
        className="mt-5"
      />
      {columns.map((column) => {
        const fieldLabel = column.field ? getFieldLabel(settings.kind, column.field) : UNUSED_LABEL;
        return (
          <Fragment key={column.columnIndex}>
            <LinkRow
              label={column.name}
              detail={column.sample ?? "Empty"}
              accessibilityLabel={`${column.name}: ${fieldLabel}`}
              onPress={() => chooseField(column)}
            >
              <View className="max-w-[50%]">
                <Badge label={fieldLabel} tone={column.field ? "primary" : "muted"} />
              </View>
            </LinkRow>
            <Divider />
          </Fragment>
        );
      })}
    </View>
  );
};

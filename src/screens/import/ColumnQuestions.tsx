import { Button, Notice } from "../../components";
import { getFieldLabel } from "../../services/import/import-fields";
import { assignField, type ImportSettings } from "../../services/import/import-settings";

import type { ColumnDescription } from "./import-text";

type Props = {
  unusedColumns: ColumnDescription[];
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => void;
};

/** Asks about each unused column whose header fits several fields. */
export const ColumnQuestions = ({ unusedColumns, settings, onChange }: Props) =>
  settings.ambiguousColumns.map(({ columnIndex, candidates }) => {
    const column = unusedColumns.find((unused) => unused.columnIndex === columnIndex);
    return (
      column && (
        <Notice
          key={columnIndex}
          tone="warning"
          title={`What is "${column.name}"?`}
          message={`Its first value is ${column.sample}. The column is left out until you choose.`}
          className="mt-3.5"
          actions={candidates.map((field) => (
            <Button
              key={field}
              variant="outlined"
              label={getFieldLabel(settings.kind, field)}
              onPress={() => onChange(assignField(settings, columnIndex, field))}
              className="grow"
            />
          ))}
        />
      )
    );
  });

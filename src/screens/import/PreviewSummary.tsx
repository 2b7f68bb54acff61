import { InlineMessage, Stat, StatRow } from "../../components";
import { findExceededLimit, formatLimit, FREE_LIMITS } from "../../domain/free-limits";
import { useIsPro } from "../../hooks/use-is-pro";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useServices } from "../../hooks/use-services";
import type { ImportPreview } from "../../services/import/build-preview";
import { getFieldLabel } from "../../services/import/import-fields";
import { formatCount, pluralize } from "../../utils/format-number";

type Props = { preview: ImportPreview; selectedCount: number };

export const PreviewSummary = ({ preview, selectedCount }: Props) => {
  const isPro = useIsPro();
  const { data: usage } = useLiveQuery(useServices().limits.loadUsage);
  const { kind } = preview.settings;

  if (preview.missingFields.length > 0) {
    const labels = preview.missingFields.map((field) => getFieldLabel(kind, field)).join(", ");
    return (
      <InlineMessage
        text={`No column found for: ${labels}. Under Columns, tap one to say what it holds.`}
      />
    );
  }

  const duplicateCount = preview.records.filter(({ duplicate }) => duplicate).length;
  const problemCount = preview.problems.length;
  const exceedsLimit =
    !isPro && usage && findExceededLimit(usage, { ...usage, [kind]: usage[kind] + selectedCount });

  return (
    <>
      <StatRow>
        <Stat value={formatCount(selectedCount)} label="To add" />
        <Stat
          value={formatCount(duplicateCount)}
          label={pluralize(duplicateCount, "Duplicate")}
          color={duplicateCount > 0 ? "warning" : "muted"}
        />
        <Stat
          value={formatCount(problemCount)}
          label={pluralize(problemCount, "Problem")}
          color={problemCount > 0 ? "danger" : "muted"}
        />
      </StatRow>
      {exceedsLimit && (
        <InlineMessage
          tone="warning"
          text={`${formatLimit(kind)} ${usage[kind] < FREE_LIMITS[kind] ? "Untick some, or continue" : "Continue"} to upgrade.`}
        />
      )}
      {preview.changesCurrency && (
        <InlineMessage
          tone="muted"
          text={`Your log's currency will become ${preview.currency}, as in this file.`}
        />
      )}
    </>
  );
};

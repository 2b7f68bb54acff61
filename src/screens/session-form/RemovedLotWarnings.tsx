import { useWatch } from "react-hook-form";

import { InlineMessage } from "../../components";
import { getLotName } from "../../domain/ammo-lot";
import { findRecountAfter } from "../../domain/session-lines";
import { formatDate } from "../../utils/format-date";

import type { LinesProps } from "./line-props";

/** A lot that an edit no longer uses gets its rounds back, but has no line left to say so. */
export const RemovedLotWarnings = ({ form, options, savedSession }: LinesProps) => {
  const usedLotIds = useWatch({
    control: form.control,
    name: "lines",
    compute: (lines) => lines.map(({ lotId }) => lotId),
  });
  if (!savedSession) {
    return null;
  }

  const removedLots = options.lots.filter(
    ({ id }) => !usedLotIds.includes(id) && savedSession.lines.some(({ lotId }) => lotId === id),
  );
  return removedLots.map((lot) => {
    const recountedAt = findRecountAfter(options, lot.id, savedSession.startedAt);
    return (
      recountedAt !== null && (
        <InlineMessage
          key={lot.id}
          tone="warning"
          text={`${getLotName(lot)} gets its rounds back, but you recounted it on ${formatDate(recountedAt)}. Check its stock after saving.`}
        />
      )
    );
  });
};

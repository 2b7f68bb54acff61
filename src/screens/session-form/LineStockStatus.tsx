import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";

import { AppText, Button, ButtonRow, InlineMessage, StockChange } from "../../components";
import type { StockPreview } from "../../domain/session-lines";
import { setFieldValue } from "../../hooks/use-schema-form";
import type { AmmoLotWithStock } from "../../types/views";
import { formatDate } from "../../utils/format-date";
import { formatRounds } from "../../utils/format-number";

import type { LineProps } from "./line-props";

type Props = LineProps & { lot: AmmoLotWithStock; preview: StockPreview };

/** What saving does to the line's lot, or the ways out when it cannot be saved as it is. */
export const LineStockStatus = ({ form, options, lineIndex, lot, preview }: Props) => {
  const navigation = useNavigation();
  const startedAt = useWatch({ control: form.control, name: "startedAt" });

  const untrackButton = (
    <Button
      variant="outlined"
      label="No tracked lot"
      accessibilityLabel="Use no tracked lot"
      onPress={() => setFieldValue(form, `lines.${lineIndex}.lotId`, null)}
      className="grow"
    />
  );

  if (preview.isShort) {
    return (
      <>
        {preview.before !== lot.quantityOnHand && (
          <AppText variant="meta" color="muted">
            With what it already took, this session can use up to {formatRounds(preview.before)}.
          </AppText>
        )}
        <ButtonRow>
          {untrackButton}
          <Button
            variant="outlined"
            icon="plus"
            label="Add stock"
            onPress={() => navigation.navigate("ReceiptForm", { lotId: lot.id })}
            className="grow"
          />
        </ButtonRow>
      </>
    );
  }

  const recountedAt = options.recountTimes.get(lot.id);
  const precedesRecount = recountedAt !== undefined && startedAt < recountedAt && preview.delta < 0;

  return (
    <>
      <StockChange before={preview.before} after={preview.after} />
      {precedesRecount && (
        <>
          <InlineMessage
            tone="warning"
            text={`You recounted this lot on ${formatDate(recountedAt)}, after this session. The recount may already include these rounds.`}
          />
          {untrackButton}
        </>
      )}
    </>
  );
};

import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { AppText, Button, ButtonRow, InlineMessage, StockChange } from "../../components";
import { findRecountAfter, type StockPreview } from "../../domain/session-lines";
import { setFieldValue } from "../../hooks/use-schema-form";
import type { Timestamp } from "../../types/records";
import type { AmmoLotWithStock } from "../../types/views";
import { toDateString } from "../../utils/dates";
import { formatDate } from "../../utils/format-date";
import { formatRounds } from "../../utils/format-number";

import type { LineProps } from "./line-props";

type Props = LineProps & { lot: AmmoLotWithStock; preview: StockPreview };

/** Explains why the lot's current quantity may already account for this change. */
const getDateWarning = ({ options, lot, preview }: Props, startedAt: Timestamp): string | null => {
  const recountedAt = findRecountAfter(options, lot.id, startedAt);
  if (preview.delta !== 0 && recountedAt !== null) {
    return `You recounted this lot on ${formatDate(recountedAt)}, after this session. The recount may already include these rounds.`;
  }
  if (preview.delta < 0 && toDateString(startedAt) < lot.receivedOn) {
    return `You received this lot on ${formatDate(lot.receivedOn)}, after this session.`;
  }
  return null;
};

/** What saving does to the line's lot, or the ways out when it cannot be saved as it is. */
export const LineStockStatus = (props: Props) => {
  const { form, lineIndex, lot, preview } = props;
  const navigation = useNavigation();
  const startedAt = useWatch({ control: form.control, name: "startedAt" });
  const hasSavedRounds = preview.before !== lot.quantityOnHand;

  const openReceiptForm = () => {
    Keyboard.dismiss();
    navigation.navigate("ReceiptForm", { lotId: lot.id });
  };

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
        {hasSavedRounds && (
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
            onPress={openReceiptForm}
            className="grow"
          />
        </ButtonRow>
      </>
    );
  }

  const warning = getDateWarning(props, startedAt);

  return (
    <>
      <StockChange before={preview.before} after={preview.after} />
      {warning !== null && (
        <InlineMessage
          tone="warning"
          text={hasSavedRounds ? `${warning} If so, recount it after saving.` : warning}
        />
      )}
      {warning !== null && !hasSavedRounds && untrackButton}
    </>
  );
};

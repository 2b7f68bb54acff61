import { useNavigation } from "@react-navigation/native";

import { HistoryRow } from "../../components";
import type { AdjustmentLogEntry } from "../../types/views";
import type { DateValue } from "../../utils/format-date";
import { formatCount, formatSignedCount, pluralize } from "../../utils/format-number";
import { joinDetails } from "../../utils/format-text";
import { formatMoney } from "../../utils/money";

export const getAdjustmentDate = (entry: AdjustmentLogEntry): DateValue =>
  entry.receivedOn ?? entry.at;

const getTitle = ({ reason, at, sessionDeletedAt }: AdjustmentLogEntry): string => {
  switch (reason) {
    case "received":
      return "Received";
    case "manual":
      return "Recount";
    case "session":
      return "Session";
    case "sessionEdit":
      return at === sessionDeletedAt ? "Session deleted" : "Session edited";
  }
};

type Props = { entry: AdjustmentLogEntry; currency: string };

export const AdjustmentRow = ({ entry, currency }: Props) => {
  const navigation = useNavigation();
  const { id: adjustmentId, lotId, sessionId, countedQuantity, delta } = entry;

  const openEntry = () => {
    if (sessionId !== null) {
      navigation.navigate("SessionDetail", { sessionId });
    } else if (entry.reason === "manual") {
      navigation.navigate("RecountForm", { lotId, adjustmentId });
    } else {
      navigation.navigate("ReceiptForm", { lotId, adjustmentId });
    }
  };

  return (
    <HistoryRow
      date={getAdjustmentDate(entry)}
      title={getTitle(entry)}
      subtitle={joinDetails(
        entry.sessionLocation,
        entry.totalCost !== null && formatMoney(entry.totalCost, currency),
        countedQuantity !== null && `Counted ${formatCount(countedQuantity)}`,
      )}
      value={formatSignedCount(delta)}
      valueLabel={pluralize(Math.abs(delta), "round")}
      valueColor={delta > 0 ? "primary" : "foreground"}
      onPress={entry.sessionDeletedAt === null ? openEntry : undefined}
    />
  );
};

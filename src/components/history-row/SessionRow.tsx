import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { getSessionTitle, summarizeFirearms, sumRounds } from "../../domain/session";
import type { SessionWithLines } from "../../types/views";
import { formatCount, formatQuantity, pluralize } from "../../utils/format-number";
import { joinDetails } from "../../utils/format-text";

import { HistoryRow } from "./HistoryRow";

type Props = {
  session: SessionWithLines;
  subtitle?: string;
  dateCaption?: "month" | "weekday";
};

export const SessionRow = memo(({ session, subtitle, dateCaption }: Props) => {
  const navigation = useNavigation();
  const rounds = sumRounds(session.lines);

  return (
    <HistoryRow
      date={session.startedAt}
      dateCaption={dateCaption}
      title={getSessionTitle(session)}
      subtitle={
        subtitle ??
        joinDetails(
          summarizeFirearms(session.lines),
          session.photoCount > 0 && formatQuantity(session.photoCount, "photo"),
        )
      }
      value={formatCount(rounds)}
      valueLabel={pluralize(rounds, "round")}
      onPress={() => navigation.navigate("SessionDetail", { sessionId: session.id })}
    />
  );
});
SessionRow.displayName = "SessionRow";

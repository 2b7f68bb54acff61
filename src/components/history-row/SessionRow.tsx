import { useNavigation } from "@react-navigation/native";

import { getSessionTitle, summarizeFirearms, sumRounds } from "../../domain/session";
import type { SessionWithLines } from "../../types/views";
import { formatCount, pluralize } from "../../utils/format-number";

import { HistoryRow } from "./HistoryRow";

type Props = {
  session: SessionWithLines;
  subtitle?: string;
  dateCaption?: "month" | "weekday";
};

export const SessionRow = ({ session, subtitle, dateCaption }: Props) => {
  const navigation = useNavigation();
  const rounds = sumRounds(session.lines);

  return (
    <HistoryRow
      date={session.startedAt}
      dateCaption={dateCaption}
      title={getSessionTitle(session)}
      subtitle={subtitle ?? summarizeFirearms(session.lines)}
      value={formatCount(rounds)}
      valueLabel={pluralize(rounds, "round")}
      onPress={() => navigation.navigate("SessionDetail", { sessionId: session.id })}
    />
  );
};

import { HistoryRow } from "./HistoryRow";
import { getSessionTitle, summarizeFirearms, sumRounds } from "../../domain/session";
import type { SessionWithLines } from "../../types/views";
import { formatCount, pluralize } from "../../utils/format-number";

type Props = {
  session: SessionWithLines;
  subtitle?: string;
  dateCaption?: "month" | "weekday";
  onPress: () => void;
};

export const SessionRow = ({ session, subtitle, dateCaption, onPress }: Props) => {
  const rounds = sumRounds(session.lines);

  return (
    <HistoryRow
      date={session.startedAt}
      dateCaption={dateCaption}
      title={getSessionTitle(session)}
      subtitle={subtitle ?? summarizeFirearms(session.lines)}
      value={formatCount(rounds)}
      valueLabel={pluralize(rounds, "round")}
      onPress={onPress}
    />
  );
};

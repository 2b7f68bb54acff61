import { REMINDER_COLORS, Stat, StatRow } from "../../components";
import { needsAttention } from "../../domain/reminder-status";
import { useNow } from "../../hooks/use-now";
import type { FirearmDetail } from "../../services/firearms/firearm-service";
import { formatCompactDate } from "../../utils/format-date";
import { formatCount, UNKNOWN_VALUE } from "../../utils/format-number";

type Props = { detail: FirearmDetail };

export const FirearmStats = ({ detail: { firearm, lastCleaning, reminders } }: Props) => {
  const now = useNow();
  const dueCleaning = reminders.find(
    (status) => status.reminder.kind === "cleaning" && needsAttention(status),
  );

  return (
    <StatRow className="mt-3.5">
      <Stat value={formatCount(firearm.totalRounds)} label="Total rounds" hasLongLabel />
      <Stat
        value={lastCleaning ? formatCount(lastCleaning.roundsSince) : UNKNOWN_VALUE}
        label="Since cleaning"
        hasLongLabel
        color={lastCleaning && dueCleaning ? REMINDER_COLORS[dueCleaning.state] : "foreground"}
      />
      <Stat
        value={lastCleaning ? formatCompactDate(lastCleaning.date, now) : UNKNOWN_VALUE}
        label="Last cleaned"
        hasLongLabel
        color="foreground"
      />
    </StatRow>
  );
};

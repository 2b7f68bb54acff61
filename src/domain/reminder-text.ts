import { getOnlyItem } from "../utils/collections";
import { formatCount, formatQuantity, formatRounds } from "../utils/format-number";

import { getKindSubject } from "./maintenance";
import type { ReminderProgress, ReminderStatus } from "./reminder-status";

export const formatElapsed = ({ unit, elapsed, interval }: ReminderProgress): string =>
  `${formatCount(Math.max(0, elapsed))} of ${formatQuantity(interval, unit)}`;

export const formatProgress = (progress: ReminderProgress): string => {
  const remaining = progress.interval - progress.elapsed;
  if (progress.unit === "round") {
    const count = formatElapsed(progress);
    const difference = `${formatCount(Math.abs(remaining))}\u00a0${remaining > 0 ? "left" : "over"}`;
    return remaining === 0 ? count : `${count} · ${difference}`;
  }
  if (remaining === 0) {
    return "Due today";
  }
  const days = formatQuantity(Math.abs(remaining), "day");
  return remaining > 0 ? `Due in ${days}` : `${days} overdue`;
};

export const formatInterval = (schedule: {
  everyRounds?: number | null;
  everyDays?: number | null;
}): string => {
  const intervals = [
    schedule.everyRounds && formatRounds(schedule.everyRounds),
    schedule.everyDays && formatQuantity(schedule.everyDays, "day"),
  ];
  return `Every ${intervals.filter(Boolean).join(" or ")}`;
};

/** Returns an empty string when nothing became due. */
export const formatNewlyDue = (statuses: ReminderStatus[]): string => {
  const onlyStatus = getOnlyItem(statuses);
  if (onlyStatus) {
    return `${getKindSubject(onlyStatus.reminder.kind)} is now due.`;
  }
  return statuses.length === 0 ? "" : `${statuses.length} reminders are now due.`;
};

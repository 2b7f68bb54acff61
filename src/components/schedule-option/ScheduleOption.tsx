import { formatInterval } from "../../domain/reminder-text";
import type { CatalogSchedule } from "../../domain/schedule-catalog";
import { AppText } from "../app-text/AppText";
import { InlineMessage } from "../inline-message/InlineMessage";
import { ToggleRow, type ToggleRowProps } from "../toggle-row/ToggleRow";

type Props = Pick<ToggleRowProps, "role" | "isOn" | "onChange"> & {
  schedule: CatalogSchedule;
  showsReason?: boolean;
};

export const ScheduleOption = ({ schedule, showsReason = true, ...toggleProps }: Props) => (
  <ToggleRow
    label={schedule.title}
    detail={showsReason ? schedule.reason : undefined}
    accessibilityHint={`${formatInterval(schedule)}. ${schedule.reason}`}
    {...toggleProps}
  >
    <AppText variant="meta">{formatInterval(schedule)}</AppText>
  </ToggleRow>
);

export const ScheduleDisclaimer = () => (
  <InlineMessage tone="muted" text="These are suggestions. Your owner's manual comes first." />
);

import { useState } from "react";
import { ScrollView, View } from "react-native";

import {
  AppText,
  Button,
  PAGE_SCROLL_PROPS,
  ScheduleDisclaimer,
  ScheduleOption,
  Sheet,
} from "../../components";
import type { CatalogSchedule } from "../../domain/schedule-catalog";
import { openOverlay } from "../../hooks/overlay-store";
import { toggleItem } from "../../utils/collections";
import { formatQuantity } from "../../utils/format-number";

type Props = { schedules: CatalogSchedule[]; onDone: (schedules: CatalogSchedule[]) => void };

const ScheduleSheet = ({ schedules, onDone }: Props) => {
  // Wear parts differ between models, so their schedules start unticked.
  const [checkedSchedules, setCheckedSchedules] = useState(schedules.filter(({ part }) => !part));
  const checkedCount = checkedSchedules.length;

  return (
    <Sheet title="Suggestions">
      <ScrollView {...PAGE_SCROLL_PROPS}>
        <ScheduleDisclaimer />
        {schedules.map((schedule) => (
          <ScheduleOption
            key={schedule.id}
            role="checkbox"
            schedule={schedule}
            isOn={checkedSchedules.includes(schedule)}
            onChange={() => setCheckedSchedules(toggleItem(checkedSchedules, schedule))}
          />
        ))}
        <AppText variant="meta" color="muted" className="mt-1">
          Until you first log the work, days count from when you got the firearm.
        </AppText>
      </ScrollView>
      <View className="border-t border-divider px-4 py-2.5">
        <Button
          label={
            checkedCount === 0
              ? "Nothing ticked"
              : `Add ${formatQuantity(checkedCount, "reminder")}`
          }
          isDisabled={checkedCount === 0}
          onPress={() => onDone(checkedSchedules)}
        />
      </View>
    </Sheet>
  );
};

/** Resolves with the ticked schedules, or with undefined when the sheet is dismissed. */
export const requestSchedules = (
  schedules: CatalogSchedule[],
): Promise<CatalogSchedule[] | undefined> =>
  openOverlay((close) => <ScheduleSheet schedules={schedules} onDone={close} />);

import { listSuggestedSchedules } from "../../src/domain/schedule-catalog";
import type { Services } from "../../src/services/services";

import type { writeDemoFirearms } from "./demo-inventory";
import { getDateBefore, saveEvent } from "./factories";

export const writeDemoMaintenance = async (
  services: Services,
  { pistol, rifle, shotgun }: Awaited<ReturnType<typeof writeDemoFirearms>>,
): Promise<void> => {
  for (const firearm of [pistol, rifle, shotgun]) {
    await services.reminders.addSuggestedReminders(
      firearm.id,
      listSuggestedSchedules(firearm.type).slice(0, 3),
    );
  }

  const events = [
    {
      firearmId: pistol.id,
      daysAgo: 204,
      kind: "partReplacement",
      part: "Recoil spring",
      cost: 1_899,
    },
    { firearmId: pistol.id, daysAgo: 95, kind: "cleaning" },
    {
      firearmId: pistol.id,
      daysAgo: 60,
      kind: "inspection",
      notes: "Magazine 3 has a worn follower.",
    },
    { firearmId: pistol.id, daysAgo: 54, kind: "cleaning" },
    {
      firearmId: rifle.id,
      daysAgo: 140,
      kind: "repair",
      cost: 8_500,
      notes: "Gunsmith replaced a stripped screw.",
    },
    { firearmId: rifle.id, daysAgo: 33, kind: "inspection" },
    { firearmId: rifle.id, daysAgo: 4, kind: "cleaning" },
    { firearmId: shotgun.id, daysAgo: 175, kind: "inspection" },
    { firearmId: shotgun.id, daysAgo: 11, kind: "cleaning" },
  ] as const;
  for (const { daysAgo, ...event } of events) {
    await saveEvent(services, { ...event, date: getDateBefore(services, daysAgo) });
  }
};

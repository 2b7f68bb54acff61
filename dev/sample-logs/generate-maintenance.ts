import type {
  Firearm,
  MaintenanceEvent,
  MaintenanceKind,
  ReminderRule,
  Timestamp,
} from "../../src/types/records";
import { toDateString } from "../../src/utils/dates";

import { createMetadata, type Random } from "./random";

const WEAR_PART = "Recoil spring";
const WEIGHTED_KINDS: MaintenanceKind[] = [
  "cleaning",
  "cleaning",
  "cleaning",
  "cleaning",
  "inspection",
  "partReplacement",
  "repair",
];

export const generateEvent = (
  random: Random,
  firearm: Firearm,
  performedAt: Timestamp,
): MaintenanceEvent => {
  const kind = random.pickItem(WEIGHTED_KINDS);
  return {
    ...createMetadata(random, performedAt),
    firearmId: firearm.id,
    kind,
    date: toDateString(performedAt),
    performedAt,
    part: kind === "partReplacement" ? WEAR_PART : null,
    cost: kind === "cleaning" ? null : random.pickInteger(500, 12_000),
    notes: "",
    skippedReminderIds: [],
  };
};

export const generateReminders = (random: Random, firearm: Firearm): ReminderRule[] => {
  const schedules = [
    {
      title: "Clean and lubricate",
      kind: "cleaning",
      part: null,
      everyRounds: 500,
      everyDays: 730,
    },
    {
      title: "Replace recoil spring",
      kind: "partReplacement",
      part: WEAR_PART,
      everyRounds: 5_000,
      everyDays: null,
    },
  ] as const;
  return schedules.map((schedule) => ({
    ...createMetadata(random, firearm.createdAt),
    ...schedule,
    firearmId: firearm.id,
    source: "custom",
    catalogId: null,
    active: true,
  }));
};

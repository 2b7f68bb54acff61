import { findFirearm } from "../../database/tables/firearms";
import { markReminderDeleted, upsertReminder } from "../../database/tables/reminder-rules";
import type { ReminderStatus } from "../../domain/reminder-status";
import { type CatalogSchedule, listSuggestedSchedules } from "../../domain/schedule-catalog";
import type { SqlExecutor } from "../../types/adapters";
import type { Firearm } from "../../types/records";
import type { ReminderInput } from "../../validation/maintenance-forms";
import type { NotificationService } from "../notifications/notification-service";
import type { ServiceContext } from "../service-context";

import { listReminderStatuses } from "./reminder-statuses";

export type ReminderFormContext = {
  firearm: Firearm;
  status: ReminderStatus | null;
  suggestions: CatalogSchedule[];
};

const excludeAdded = (
  schedules: CatalogSchedule[],
  statuses: ReminderStatus[],
): CatalogSchedule[] =>
  schedules.filter(({ id }) => !statuses.some(({ reminder }) => reminder.catalogId === id));

const toReminderInput = (firearmId: string, schedule: CatalogSchedule): ReminderInput => ({
  firearmId,
  catalogId: schedule.id,
  title: schedule.title,
  kind: schedule.kind,
  part: schedule.part ?? null,
  everyRounds: schedule.everyRounds ?? null,
  everyDays: schedule.everyDays ?? null,
  active: true,
});

export const createReminderService = (
  { database, clock, crypto }: ServiceContext,
  notifications: NotificationService,
) => {
  const writeReminder = (sql: SqlExecutor, id: string, input: ReminderInput): Promise<void> =>
    upsertReminder(
      sql,
      { id, now: clock.now() },
      { ...input, source: input.catalogId ? "suggested" : "custom" },
    );

  return {
    loadReminderForm: (firearmId: string, id: string): Promise<ReminderFormContext | null> =>
      database.read(async (sql) => {
        const firearm = await findFirearm(sql, firearmId);
        if (!firearm) {
          return null;
        }
        const statuses = await listReminderStatuses(sql, clock.now(), [firearmId]);
        return {
          firearm,
          status: statuses.find(({ reminder }) => reminder.id === id) ?? null,
          suggestions: excludeAdded(listSuggestedSchedules(firearm.type), statuses),
        };
      }),

    saveReminder: async (id: string, input: ReminderInput): Promise<void> => {
      await database.write((sql) => writeReminder(sql, id, input));
      void notifications.requestPermissionOnce();
    },

    addSuggestedReminders: async (
      firearmId: string,
      schedules: CatalogSchedule[],
    ): Promise<void> => {
      await database.write(async (sql) => {
        const statuses = await listReminderStatuses(sql, clock.now(), [firearmId]);
        for (const schedule of excludeAdded(schedules, statuses)) {
          await writeReminder(sql, crypto.createUuid(), toReminderInput(firearmId, schedule));
        }
      });
      void notifications.requestPermissionOnce();
    },

    deleteReminder: (id: string): Promise<void> =>
      database.write((sql) => markReminderDeleted(sql, { id, now: clock.now() })),
  };
};

import { listFirearms } from "../../database/tables/firearms";
import { findEvent, markEventDeleted, upsertEvent } from "../../database/tables/maintenance-events";
import { getCurrency } from "../../database/tables/preferences";
import { sortFirearms } from "../../domain/firearm";
import { resolvePerformedAt } from "../../domain/maintenance";
import type { ReminderStatus } from "../../domain/reminder-status";
import type { Firearm } from "../../types/records";
import type { MaintenanceEventWithRounds } from "../../types/views";
import type { MaintenanceInput } from "../../validation/maintenance-forms";
import { listReminderStatuses } from "../reminders/reminder-statuses";
import type { ServiceContext } from "../service-context";

export type MaintenanceFormContext = {
  event: MaintenanceEventWithRounds | null;
  firearms: Firearm[];
  reminders: ReminderStatus[];
  currency: string;
};

export const createMaintenanceService = ({ database, clock, limits }: ServiceContext) => ({
  loadMaintenanceForm: (id: string): Promise<MaintenanceFormContext> =>
    database.read(async (sql) => ({
      event: await findEvent(sql, id),
      firearms: sortFirearms(await listFirearms(sql)),
      reminders: await listReminderStatuses(sql, clock.now()),
      currency: await getCurrency(sql),
    })),

  saveEvent: (id: string, { time, ...fields }: MaintenanceInput): Promise<void> =>
    limits.writeWithinLimits(async (sql) => {
      const now = clock.now();
      const performedAt = resolvePerformedAt(
        { date: fields.date, time },
        await findEvent(sql, id),
        now,
      );
      await upsertEvent(sql, { id, now }, { ...fields, performedAt });
    }),

  deleteEvent: (id: string): Promise<void> =>
    database.write((sql) => markEventDeleted(sql, { id, now: clock.now() })),
});

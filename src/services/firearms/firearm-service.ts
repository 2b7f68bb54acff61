import { findFirearm, listFirearms, markFirearmDeleted } from "../../database/tables/firearms";
import {
  countFirearmEvents,
  getLastCleanings,
  listFirearmEvents,
} from "../../database/tables/maintenance-events";
import { getCurrency } from "../../database/tables/preferences";
import { countSessionsByLine } from "../../database/tables/session-lines";
import { listSessionsByLine } from "../../database/tables/sessions";
import { sortFirearms } from "../../domain/firearm";
import {
  needsAttention,
  type ReminderState,
  type ReminderStatus,
} from "../../domain/reminder-status";
import type {
  FirearmWithRounds,
  LastCleaning,
  MaintenanceEventWithRounds,
  SessionWithLines,
} from "../../types/views";
import { groupBy } from "../../utils/collections";
import type { FirearmInput } from "../../validation/firearm-form";
import { listReminderStatuses } from "../reminders/reminder-statuses";
import type { ServiceContext } from "../service-context";

import { writeFirearm } from "./write-firearm";

export type FirearmListItem = {
  firearm: FirearmWithRounds;
  lastCleaning: LastCleaning | null;
  /** The most urgent state among its reminders, when one needs attention. */
  dueState: ReminderState | null;
};

export type FirearmDetail = {
  firearm: FirearmWithRounds;
  lastCleaning: LastCleaning | null;
  reminders: ReminderStatus[];
  currency: string;
  eventCount: number;
  events: MaintenanceEventWithRounds[];
  sessionCount: number;
  sessions: SessionWithLines[];
};

export const createFirearmService = ({ database, clock }: ServiceContext) => ({
  loadFirearmList: (): Promise<FirearmListItem[]> =>
    database.read(async (sql) => {
      const firearms = sortFirearms(await listFirearms(sql));
      const lastCleanings = await getLastCleanings(
        sql,
        firearms.map(({ id }) => id),
      );
      const dueReminders = (await listReminderStatuses(sql, clock.now())).filter(needsAttention);
      const dueByFirearm = groupBy(dueReminders, ({ reminder }) => reminder.firearmId);
      return firearms.map((firearm) => ({
        firearm,
        lastCleaning: lastCleanings.get(firearm.id) ?? null,
        dueState: dueByFirearm.get(firearm.id)?.[0].state ?? null,
      }));
    }),

  loadFirearm: (id: string): Promise<FirearmWithRounds | null> =>
    database.read((sql) => findFirearm(sql, id)),

  loadFirearmDetail: (id: string, historyLimit: number): Promise<FirearmDetail | null> =>
    database.read(async (sql) => {
      const firearm = await findFirearm(sql, id);
      if (!firearm) {
        return null;
      }
      return {
        firearm,
        lastCleaning: (await getLastCleanings(sql, [id])).get(id) ?? null,
        reminders: await listReminderStatuses(sql, clock.now(), [id]),
        currency: await getCurrency(sql),
        eventCount: await countFirearmEvents(sql, id),
        events: await listFirearmEvents(sql, id, historyLimit),
        sessionCount: await countSessionsByLine(sql, "firearmId", id),
        sessions: await listSessionsByLine(sql, "firearmId", id, historyLimit),
      };
    }),

  saveFirearm: (id: string, input: FirearmInput): Promise<void> =>
    database.write((sql) => writeFirearm(sql, { id, now: clock.now() }, input)),

  deleteFirearm: (id: string): Promise<void> =>
    database.write((sql) => markFirearmDeleted(sql, { id, now: clock.now() })),
});

import {
  findFirearm,
  listFirearms,
  markFirearmDeleted,
  updateDisposition,
} from "../../database/tables/firearms";
import {
  clearFirearmEventNotes,
  countFirearmEvents,
  getLastCleanings,
  listFirearmEvents,
} from "../../database/tables/maintenance-events";
import { listOwnedPhotos, markPhotosDeleted } from "../../database/tables/photos";
import { getCurrency } from "../../database/tables/preferences";
import { countSessionsByLine } from "../../database/tables/session-lines";
import { listSessionsByLine } from "../../database/tables/sessions";
import { assertNotInFuture } from "../../domain/date-rules";
import { sortFirearms } from "../../domain/firearm";
import {
  needsAttention,
  type ReminderState,
  type ReminderStatus,
} from "../../domain/reminder-status";
import type { PhotoFields } from "../../types/records";
import type {
  FirearmWithRounds,
  LastCleaning,
  MaintenanceEventWithRounds,
  SessionWithLines,
} from "../../types/views";
import { groupBy } from "../../utils/collections";
import type { DispositionInput, FirearmInput } from "../../validation/firearm-form";
import { deleteUnusedPhotoFiles, writePhotos } from "../photos/photo-files";
import { listReminderStatuses } from "../reminders/reminder-statuses";
import type { ServiceContext } from "../service-context";

import { writeFirearm } from "./write-firearm";

export type FirearmOverview = {
  firearm: FirearmWithRounds;
  lastCleaning: LastCleaning | null;
  /** The most urgent state among its reminders, when one needs attention. */
  dueState: ReminderState | null;
};

export type FirearmDetail = {
  firearm: FirearmWithRounds;
  lastCleaning: LastCleaning | null;
  reminders: ReminderStatus[];
  photos: PhotoFields[];
  currency: string;
  eventCount: number;
  events: MaintenanceEventWithRounds[];
  sessionCount: number;
  sessions: SessionWithLines[];
};

export type FirearmFormContext = {
  firearm: FirearmWithRounds | null;
  photos: PhotoFields[];
  currency: string;
};

export const createFirearmService = ({ database, clock, files, limits }: ServiceContext) => ({
  loadFirearmList: (): Promise<FirearmOverview[]> =>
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

  loadFirearmForm: (id: string): Promise<FirearmFormContext> =>
    database.read(async (sql) => ({
      firearm: await findFirearm(sql, id),
      photos: await listOwnedPhotos(sql, id),
      currency: await getCurrency(sql),
    })),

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
        photos: await listOwnedPhotos(sql, id),
        currency: await getCurrency(sql),
        eventCount: await countFirearmEvents(sql, id),
        events: await listFirearmEvents(sql, id, historyLimit),
        sessionCount: await countSessionsByLine(sql, "firearmId", id),
        sessions: await listSessionsByLine(sql, "firearmId", id, historyLimit),
      };
    }),

  saveFirearm: async (id: string, { photos, ...fields }: FirearmInput): Promise<void> => {
    const removedPaths = await limits.writeWithinLimits(async (sql) => {
      const write = { id, now: clock.now() };
      await writeFirearm(sql, write, fields);
      return writePhotos(sql, "firearmId", write, photos);
    });
    await deleteUnusedPhotoFiles({ database, files }, removedPaths);
  },

  saveDisposition: (id: string, input: DispositionInput): Promise<void> =>
    database.write((sql) => {
      const now = clock.now();
      assertNotInFuture({ field: "dispositionOn", date: input.dispositionOn }, now);
      return updateDisposition(sql, { id, now }, input);
    }),

  /** Keeps the note, so that an accidental tap loses no text. */
  clearDisposition: (id: string): Promise<void> =>
    database.write((sql) =>
      updateDisposition(sql, { id, now: clock.now() }, { disposition: null, dispositionOn: null }),
    ),

  deleteFirearm: async (id: string): Promise<void> => {
    const removedPaths = await database.write(async (sql) => {
      const now = clock.now();
      await markFirearmDeleted(sql, { id, now });
      await clearFirearmEventNotes(sql, { id, now });
      return markPhotosDeleted(sql, id, now);
    });
    await deleteUnusedPhotoFiles({ database, files }, removedPaths);
  },
});

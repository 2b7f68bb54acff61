import { getLatestRecountTimes } from "../../database/tables/ammo-adjustments";
import { listAmmoLots, listSessionLots } from "../../database/tables/ammo-lots";
import { listFirearms } from "../../database/tables/firearms";
import { listOwnedPhotos, markPhotosDeleted } from "../../database/tables/photos";
import { getCurrency } from "../../database/tables/preferences";
import { getLastUsedLotIds, sumRoundsByMonth } from "../../database/tables/session-lines";
import { findSession, listRecentLocations, listSessions } from "../../database/tables/sessions";
import type { CostTotal } from "../../domain/cost";
import { getMonthRange, listRecentMonths } from "../../domain/date-rules";
import { sortFirearms } from "../../domain/firearm";
import { isDue, type ReminderStatus } from "../../domain/reminder-status";
import { findRecountAfter, type LineOptions } from "../../domain/session-lines";
import { sumLineCosts } from "../../domain/statistics/spending";
import type { PhotoFields } from "../../types/records";
import type { MonthlyRounds, SessionWithLines } from "../../types/views";
import { groupBy } from "../../utils/collections";
import type { SessionInput } from "../../validation/session-form";
import type { NotificationService } from "../notifications/notification-service";
import { deleteUnusedPhotoFiles, writePhotos } from "../photos/photo-files";
import { listReminderStatuses } from "../reminders/reminder-statuses";
import type { ServiceContext } from "../service-context";

import { writeSession, writeSessionDeletion } from "./write-session";

const CHART_MONTH_COUNT = 12;

/** `rounds` covers the whole month, also when the page ends in the middle of it. */
export type SessionMonth = MonthlyRounds & { sessions: SessionWithLines[] };

export type SessionList = { chart: MonthlyRounds[]; months: SessionMonth[] };

export type SessionDetail = SessionWithLines & {
  photos: PhotoFields[];
  precedesRecount: boolean;
  cost: CostTotal;
  currency: string;
};

export type SessionFormContext = LineOptions & {
  photos: PhotoFields[];
  session: SessionWithLines | null;
  recentLocations: string[];
};

export const createSessionService = (
  { database, clock, crypto, files, limits }: ServiceContext,
  notifications: NotificationService,
) => ({
  loadSessionList: (limit: number): Promise<SessionList> =>
    database.read(async (sql) => {
      const sessions = await listSessions(sql, limit);
      const sessionsByMonth = groupBy(sessions, ({ startedAt }) => getMonthRange(startedAt).start);
      const months = await sumRoundsByMonth(sql, [...sessionsByMonth.keys()].map(getMonthRange));
      return {
        chart: await sumRoundsByMonth(sql, listRecentMonths(clock.now(), CHART_MONTH_COUNT)),
        months: months.map((month) => ({
          ...month,
          sessions: sessionsByMonth.get(month.monthStart) ?? [],
        })),
      };
    }),

  loadSession: (id: string): Promise<SessionDetail | null> =>
    database.read(async (sql) => {
      const session = await findSession(sql, id);
      if (!session) {
        return null;
      }
      const lots = await listSessionLots(sql, id);
      const recountTimes = await getLatestRecountTimes(sql);
      const costsPerRound = new Map(lots.map((lot) => [lot.id, lot.costPerRound]));
      return {
        ...session,
        photos: await listOwnedPhotos(sql, id),
        precedesRecount: lots.some(
          (lot) => findRecountAfter({ recountTimes }, lot.id, session.startedAt) !== null,
        ),
        cost: sumLineCosts(session.lines, costsPerRound),
        currency: await getCurrency(sql),
      };
    }),

  loadSessionForm: (id: string): Promise<SessionFormContext> =>
    database.read(async (sql) => ({
      session: await findSession(sql, id),
      photos: await listOwnedPhotos(sql, id),
      firearms: sortFirearms(await listFirearms(sql)),
      lots: await listAmmoLots(sql),
      lastUsedLotIds: await getLastUsedLotIds(sql),
      recountTimes: await getLatestRecountTimes(sql),
      recentLocations: await listRecentLocations(sql),
    })),

  /** Resolves with the reminders that this save pushed into due. */
  saveSession: async (
    id: string,
    { photos, ...input }: SessionInput,
  ): Promise<ReminderStatus[]> => {
    const { newlyDue, removedPaths } = await limits.writeWithinLimits(async (sql) => {
      const now = clock.now();
      const firearmIds = input.lines.map((line) => line.firearmId);
      const listDue = async () => (await listReminderStatuses(sql, now, firearmIds)).filter(isDue);

      const alreadyDueIds = (await listDue()).map(({ reminder }) => reminder.id);
      await writeSession(sql, { id, now }, input, crypto);
      return {
        newlyDue: (await listDue()).filter(({ reminder }) => !alreadyDueIds.includes(reminder.id)),
        removedPaths: await writePhotos(sql, "sessionId", { id, now }, photos),
      };
    });
    await deleteUnusedPhotoFiles({ database, files }, removedPaths);
    void notifications.notifyNow(newlyDue);
    return newlyDue;
  },

  deleteSession: async (id: string): Promise<void> => {
    const removedPaths = await database.write(async (sql) => {
      const now = clock.now();
      await writeSessionDeletion(sql, { id, now }, crypto);
      return markPhotosDeleted(sql, id, now);
    });
    await deleteUnusedPhotoFiles({ database, files }, removedPaths);
  },
});

import { getLatestRecountTimes } from "../../database/tables/ammo-adjustments";
import { listAmmoLots } from "../../database/tables/ammo-lots";
import { listFirearms } from "../../database/tables/firearms";
import { getLastUsedLotIds, sumRoundsByMonth } from "../../database/tables/session-lines";
import { findSession, listRecentLocations, listSessions } from "../../database/tables/sessions";
import { getMonthRange, listRecentMonths } from "../../domain/date-rules";
import { sortFirearms } from "../../domain/firearm";
import { isDue, type ReminderStatus } from "../../domain/reminder-status";
import type { LineOptions } from "../../domain/session-lines";
import type { MonthlyRounds, SessionWithLines } from "../../types/views";
import { groupBy } from "../../utils/collections";
import type { SessionInput } from "../../validation/session-form";
import type { NotificationService } from "../notifications/notification-service";
import { listReminderStatuses } from "../reminders/reminder-statuses";
import type { ServiceContext } from "../service-context";

import { writeSession, writeSessionDeletion } from "./write-session";

const CHART_MONTH_COUNT = 12;

/** `rounds` covers the whole month, also when the page ends in the middle of it. */
export type SessionMonth = MonthlyRounds & { sessions: SessionWithLines[] };

export type SessionList = { chart: MonthlyRounds[]; months: SessionMonth[] };

export type SessionFormData = LineOptions & {
  session: SessionWithLines | null;
  recentLocations: string[];
};

export const createSessionService = (
  { database, clock, crypto }: ServiceContext,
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

  loadSession: (id: string): Promise<SessionWithLines | null> =>
    database.read((sql) => findSession(sql, id)),

  loadSessionForm: (id: string): Promise<SessionFormData> =>
    database.read(async (sql) => ({
      session: await findSession(sql, id),
      firearms: sortFirearms(await listFirearms(sql)),
      lots: await listAmmoLots(sql),
      lastUsedLotIds: await getLastUsedLotIds(sql),
      recountTimes: await getLatestRecountTimes(sql),
      recentLocations: await listRecentLocations(sql),
    })),

  /** Resolves with the reminders that this save pushed into due. */
  saveSession: async (id: string, input: SessionInput): Promise<ReminderStatus[]> => {
    const newlyDue = await database.write(async (sql) => {
      const now = clock.now();
      const firearmIds = input.lines.map((line) => line.firearmId);
      const listDue = async () => (await listReminderStatuses(sql, now, firearmIds)).filter(isDue);

      const alreadyDueIds = (await listDue()).map(({ reminder }) => reminder.id);
      await writeSession(sql, { id, now }, input, crypto);
      return (await listDue()).filter(({ reminder }) => !alreadyDueIds.includes(reminder.id));
    });
    void notifications.notifyNow(newlyDue);
    return newlyDue;
  },

  deleteSession: (id: string): Promise<void> =>
    database.write((sql) => writeSessionDeletion(sql, { id, now: clock.now() }, crypto)),
});

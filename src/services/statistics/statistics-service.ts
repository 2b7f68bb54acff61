import {
  getCostsPerRound,
  listFirearmIdentities,
  listLinesByRange,
  listMaintenanceSubtotals,
  listReceiptSubtotals,
  listSessionsInScope,
} from "../../database/statistics-queries";
import { getCurrency } from "../../database/tables/preferences";
import { countSessions } from "../../database/tables/sessions";
import type { CostTotal } from "../../domain/cost";
import { getDayRange } from "../../domain/statistics/buckets";
import { getPeriodRange } from "../../domain/statistics/period";
import {
  getSpending,
  type Spending,
  sumLineCosts,
  sumRecordCosts,
} from "../../domain/statistics/spending";
import type { SqlExecutor } from "../../types/adapters";
import type { StatisticsPeriod, Timestamp } from "../../types/records";
import type { FirearmIdentity, StatisticsScope } from "../../types/statistics";
import type { SessionWithLines, TimeRange } from "../../types/views";
import { groupBy } from "../../utils/collections";
import type { ServiceContext } from "../service-context";

import { type ActivityReport, loadActivityReport } from "./activity-report";

export type StatisticsFilter = { period: StatisticsPeriod; firearmId: string | null };

export type Statistics = {
  period: StatisticsPeriod;
  /** Null for all firearms, and when the selected one has been deleted since. */
  firearm: FirearmIdentity | null;
  firearms: FirearmIdentity[];
  hasAnySession: boolean;
  report: ActivityReport | null;
  spending: Spending;
  currency: string;
};

export type SessionWithCost = SessionWithLines & { cost: CostTotal };

const loadSpending = async (
  sql: SqlExecutor,
  scope: StatisticsScope,
  report: ActivityReport | null,
): Promise<Spending> =>
  getSpending({
    // A receipt belongs to no firearm, so one firearm is charged with the rounds that it fired.
    ammunition:
      scope.firearmId === null
        ? sumRecordCosts(await listReceiptSubtotals(sql, scope))
        : (report?.summary.firedCost ?? null),
    maintenance: sumRecordCosts(await listMaintenanceSubtotals(sql, scope)),
  });

export const createStatisticsService = ({ database, clock }: ServiceContext) => ({
  loadStatistics: ({ period, firearmId }: StatisticsFilter): Promise<Statistics> =>
    database.read(async (sql) => {
      const now = clock.now();
      const firearms = await listFirearmIdentities(sql);
      const firearm = firearms.find(({ id }) => id === firearmId) ?? null;
      const scope = { ...getPeriodRange(period, now), firearmId: firearm?.id ?? null };
      const report = await loadActivityReport(sql, scope, firearms, now);
      return {
        period,
        firearm,
        firearms,
        hasAnySession: report !== null || (await countSessions(sql)) > 0,
        report,
        spending: await loadSpending(sql, scope, report),
        currency: await getCurrency(sql),
      };
    }),

  /** Resolves with one total for each of `ranges`. It reads every line, so it loads on demand. */
  loadFiredCosts: (ranges: TimeRange[], firearmId: string | null): Promise<CostTotal[]> =>
    database.read(async (sql) => {
      const costsPerRound = await getCostsPerRound(sql);
      const lines = await listLinesByRange(sql, ranges, firearmId);
      const linesByRange = groupBy(lines, (line) => line.rangeIndex);
      return ranges.map((_, index) => sumLineCosts(linesByRange.get(index) ?? [], costsPerRound));
    }),

  /** Loads the local day of `instant`. With a `firearmId`, a session holds only its lines. */
  loadDaySessions: (
    instant: Timestamp,
    firearmId: string | null,
    limit: number,
  ): Promise<SessionWithCost[]> =>
    database.read(async (sql) => {
      const scope = { ...getDayRange(instant), firearmId };
      const costsPerRound = await getCostsPerRound(sql);
      return (await listSessionsInScope(sql, scope, limit)).map((session) => {
        const lines = session.lines.filter(
          (line) => firearmId === null || line.firearmId === firearmId,
        );
        return { ...session, lines, cost: sumLineCosts(lines, costsPerRound) };
      });
    }),
});

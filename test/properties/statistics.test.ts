import { generateLog } from "../../dev/sample-logs/generate-log";
import { insertLog } from "../../dev/sample-logs/insert-log";
import { sumRounds } from "../../src/domain/session";
import { toDateString } from "../../src/utils/dates";
import { listDatedLines, recomputeStatistics } from "../support/recompute-statistics";
import { createTestServices } from "../support/test-services";

const TODAY = "2026-10-15";
const FIRST_DATES_BY_PERIOD = {
  threeMonths: "2026-08-01",
  sixMonths: "2026-05-01",
  twelveMonths: "2025-11-01",
  yearToDate: "2026-01-01",
  allTime: "0000-01-01",
};
const OWNED_INDEX = 0;
const SOLD_INDEX = 1;
const DELETED_INDEX = 2;

/** Adds what the generator leaves out: sold and deleted records, untracked lines, later receipts. */
const generateIrregularLog = (seed, now) => {
  const log = generateLog({ seed, scale: 1, now });
  Object.assign(log.firearms[SOLD_INDEX], { disposition: "sold", dispositionOn: TODAY });
  log.firearms[DELETED_INDEX].deletedAt = now;
  log.ammoLots[0].deletedAt = now;
  for (const { lines } of log.sessions.slice(0, 40)) {
    lines[0].lotId = null;
  }
  const laterReceipts = log.ammoLots.map((lot, index) => ({
    ...log.ammoAdjustments.find(({ id }) => id === lot.firstReceiptId),
    id: `receipt-${index}`,
    delta: 50,
    totalCost: index % 7 === 0 ? null : 1_999,
    receivedOn: toDateString(log.sessions[index].startedAt),
  }));
  return { ...log, ammoAdjustments: [...log.ammoAdjustments, ...laterReceipts] };
};

const mapRoundsBy = (items, getKey) =>
  Object.fromEntries(items.map((item) => [getKey(item), item.rounds]));

const extractFigures = ({ report, spending }) => {
  const { summary, consistency, heatMap, rankings, timeline } = report;
  return {
    rounds: summary.rounds,
    chartRounds: sumRounds(timeline.buckets),
    sessionCount: summary.sessionCount,
    roundsPerSession: summary.roundsPerSession,
    firedCost: summary.firedCost,
    pricedRounds: summary.pricedRounds,
    roundsByDate: mapRoundsBy(
      heatMap.months.flatMap((month) => month.days),
      (day) => toDateString(day.startedAt),
    ),
    medianGap: consistency.medianGap,
    longestGap: consistency.longestGap,
    roundsPerMonth: consistency.roundsPerMonth,
    busiestMonth: toDateString(consistency.busiestMonthStart).slice(0, 7),
    spending,
    roundsByFirearm: mapRoundsBy(rankings.firearms, (entry) => entry.key),
    roundsByCaliber: mapRoundsBy(rankings.calibers, (entry) => entry.name),
  };
};

describe.each([
  { timeZone: "America/Denver", seed: 11 },
  { timeZone: "Pacific/Auckland", seed: 12 },
  // Its clocks change at midnight, so one day a year has no 00:00.
  { timeZone: "America/Santiago", seed: 13 },
])("in $timeZone", ({ timeZone, seed }) => {
  let services;
  let log;
  let datedLines;

  beforeAll(async () => {
    setTimeZone(timeZone);
    services = await createTestServices();
    log = generateIrregularLog(seed, services.adapters.clock.now());
    datedLines = listDatedLines(log, timeZone);
    await insertLog(services.database, log);
  });

  beforeEach(() => setTimeZone(timeZone));

  describe.each(Object.entries(FIRST_DATES_BY_PERIOD))("for %s", (period, firstDate) => {
    it.each([
      ["all firearms", null],
      ["an owned firearm", OWNED_INDEX],
      ["a sold firearm", SOLD_INDEX],
    ])("equals a plain recomputation for %s", async (_name, firearmIndex) => {
      const firearmId = firearmIndex === null ? null : log.firearms[firearmIndex].id;

      const statistics = await services.statistics.loadStatistics({ period, firearmId });

      expect(extractFigures(statistics)).toEqual(
        recomputeStatistics(log, datedLines, { firstDate, today: TODAY, firearmId }),
      );
    });
  });
});

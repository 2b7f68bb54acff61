import { createStockedLog } from "../../../test/support/stocked-log";
import {
  saveEvent,
  saveFirearm,
  saveReceipt,
  saveSession,
  toTimestamp,
} from "../../../test/support/test-services";
import { listRecentMonths } from "../../domain/date-rules";

const loadAllTime = (services, firearmId = null) =>
  services.statistics.loadStatistics({ period: "allTime", firearmId });

it("prices fired rounds from the priced receipts only", async () => {
  const { services, lot, logRounds } = await createStockedLog({ totalCost: 12_500 });
  await saveReceipt(services, lot.id, { quantity: 500, totalCost: 17_500 });
  await saveReceipt(services, lot.id, { quantity: 100 });
  await logRounds(150);

  expect((await loadAllTime(services)).report.summary).toMatchObject({
    costPerRound: 30,
    firedCost: { amount: 4_500, isPartial: false },
  });
});

it("marks the averages of a period with unpriced rounds as partial", async () => {
  const { services, firearm, logRounds } = await createStockedLog({ totalCost: 15_000 });
  await logRounds(100);
  await saveSession(services, { lines: [{ firearmId: firearm.id, rounds: 100 }] });

  expect((await loadAllTime(services)).report.summary).toMatchObject({
    costPerRound: 30,
    costPerSession: { amount: 1_500, isPartial: true },
  });
});

it("leaves the cost unknown when no round has a price", async () => {
  const { services, logRounds } = await createStockedLog();
  await logRounds(100);

  expect((await loadAllTime(services)).report.summary).toMatchObject({
    costPerRound: null,
    firedCost: { amount: null },
  });
});

it("rounds a session cost of 32.495 as Session Detail does", async () => {
  const { services, firearm, lot } = await createStockedLog({ quantity: 100, totalCost: 6_499 });
  const lines = [20, 30].map((rounds) => ({ firearmId: firearm.id, lotId: lot.id, rounds }));
  const { id, startedAt } = await saveSession(services, { lines });

  const costs = [
    (await services.sessions.loadSession(id)).cost,
    (await loadAllTime(services)).report.summary.firedCost,
    (await services.statistics.loadDaySessions(startedAt, null, 8))[0].cost,
  ];

  expect(costs.map(({ amount }) => amount)).toEqual([3_250, 3_250, 3_250]);
});

it("totals five receipts of 39.99 as exactly 199.95", async () => {
  const { services, lot } = await createStockedLog({ totalCost: 3_999 });
  await Promise.all(
    Array.from({ length: 4 }, () => saveReceipt(services, lot.id, { totalCost: 3_999 })),
  );

  expect((await loadAllTime(services)).spending.total).toEqual({
    amount: 19_995,
    isPartial: false,
  });
});

it("keeps the price of a deleted lot that was fired", async () => {
  const { services, lot, logRounds } = await createStockedLog({ totalCost: 15_000 });
  await logRounds(500);

  await services.ammo.deleteAmmoLot(lot.id);

  expect((await loadAllTime(services)).spending.ammunition.amount).toBe(15_000);
});

it("leaves out a deleted lot that was never fired", async () => {
  const { services, lot } = await createStockedLog({ totalCost: 15_000 });

  await services.ammo.deleteAmmoLot(lot.id);

  expect((await loadAllTime(services)).spending.ammunition).toBeNull();
});

it("leaves out deleted maintenance", async () => {
  const { services, firearm } = await createStockedLog();
  const event = await saveEvent(services, { firearmId: firearm.id, cost: 1_999 });

  await services.maintenance.deleteEvent(event.id);

  expect((await loadAllTime(services)).spending.maintenance).toBeNull();
});

it("charges one firearm with its fired rounds and its maintenance", async () => {
  const { services, firearm, logRounds } = await createStockedLog({ totalCost: 15_000 });
  await logRounds(100);
  await saveEvent(services, { firearmId: firearm.id, cost: 1_999 });

  expect((await loadAllTime(services, firearm.id)).spending.total.amount).toBe(4_999);
});

it("returns the fired cost of each range", async () => {
  const { services, logRounds } = await createStockedLog({ totalCost: 15_000 });
  await logRounds(100, { startedAt: toTimestamp("2026-08-31T23:59") });
  const { startedAt } = await logRounds(50, { startedAt: toTimestamp("2026-10-01T00:00") });

  const costs = await services.statistics.loadFiredCosts(listRecentMonths(startedAt, 3), null);

  expect(costs.map(({ amount }) => amount)).toEqual([3_000, null, 1_500]);
});

it("limits a day's sessions to the lines of the selected firearm", async () => {
  const { services, firearm, lot } = await createStockedLog({ totalCost: 15_000 });
  const otherFirearm = await saveFirearm(services, { model: "17" });
  const { startedAt } = await saveSession(services, {
    lines: [
      { firearmId: firearm.id, lotId: lot.id, rounds: 100 },
      { firearmId: otherFirearm.id, lotId: lot.id, rounds: 50 },
    ],
  });

  expect(await services.statistics.loadDaySessions(startedAt, otherFirearm.id, 8)).toMatchObject([
    { lines: [{ rounds: 50 }], cost: { amount: 1_500 } },
  ]);
});

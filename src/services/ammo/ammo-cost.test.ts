import { createStockedLog } from "../../../test/support/stocked-log";
import {
  saveAmmoLot,
  saveReceipt,
  saveSession,
  toTimestamp,
} from "../../../test/support/test-services";

const createMixedPriceLog = async () => {
  const log = await createStockedLog({ quantity: 500, totalCost: 12_500 });
  await saveReceipt(log.services, log.lot.id, { quantity: 500, totalCost: 17_500 });
  await saveReceipt(log.services, log.lot.id, { quantity: 100, totalCost: null });
  return log;
};

it("averages the cost per round over priced receipts only", async () => {
  const { services, lot } = await createMixedPriceLog();

  expect((await services.ammo.loadAmmoDetail(lot.id, 1)).lot.costPerRound).toBe(30);
});

it("prices a session at its lot's cost per round", async () => {
  const { services, logRounds } = await createMixedPriceLog();

  const session = await logRounds(150);

  expect((await services.sessions.loadSession(session.id)).cost).toEqual({
    amount: 4_500,
    isPartial: false,
  });
});

it("marks a session's cost as partial when a line has no price", async () => {
  const { services, firearm, lot } = await createMixedPriceLog();

  const session = await saveSession(services, {
    lines: [
      { firearmId: firearm.id, lotId: lot.id, rounds: 100 },
      { firearmId: firearm.id, rounds: 50 },
    ],
  });

  expect((await services.sessions.loadSession(session.id)).cost).toEqual({
    amount: 3_000,
    isPartial: true,
  });
});

it("totals five receipts of 39.99 as exactly 199.95", async () => {
  const { services, lot } = await createStockedLog({ quantity: 0 });
  await Promise.all(
    Array.from({ length: 5 }, () => saveReceipt(services, lot.id, { totalCost: 3_999 })),
  );

  expect((await services.ammo.loadAmmoDetail(lot.id, 1)).totalPaid).toEqual({
    amount: 19_995,
    isPartial: false,
  });
});

it("marks the stock value as partial when a lot has no price", async () => {
  const { services } = await createMixedPriceLog();
  await saveAmmoLot(services, { totalCost: null });

  expect((await services.ammo.loadAmmoList()).stockValue).toEqual({
    amount: 33_000,
    isPartial: true,
  });
});

it.each([
  [400, 0],
  [401, 1],
])(
  "after %i of 500 rounds, a threshold of 100 lists %i lots on Home",
  async (rounds, expectedCount) => {
    const { services, logRounds } = await createStockedLog({
      quantity: 500,
      lowStockThreshold: 100,
    });

    await logRounds(rounds);

    expect((await services.home.loadHome()).lowStockLots).toHaveLength(expectedCount);
  },
);

it("estimates the days left from the last 90 days only", async () => {
  const { services, lot, logRounds } = await createStockedLog({ quantity: 500 });
  await logRounds(200, { startedAt: toTimestamp("2026-07-01T10:00") });

  await logRounds(100);

  expect((await services.ammo.loadAmmoDetail(lot.id, 1)).daysLeft).toBe(180);
});

import { createStockedLog } from "../../../test/support/stocked-log";
import {
  getAdjustmentLog,
  getQuantityOnHand,
  saveAmmoLot,
  saveReceipt,
  saveRecount,
} from "../../../test/support/test-services";

it("adds a receipt to the lot", async () => {
  const { services, lot } = await createStockedLog({ quantity: 500 });

  await saveReceipt(services, lot.id, { quantity: 250 });

  expect(await getQuantityOnHand(services, lot)).toBe(750);
});

it("refuses a receipt dated tomorrow", async () => {
  const { services, lot } = await createStockedLog();

  await expect(saveReceipt(services, lot.id, { receivedOn: "2026-10-16" })).rejects.toMatchObject({
    userMessage: "The date can't be in the future",
  });
});

it("moves the lot's date with its first receipt", async () => {
  const { services, lot } = await createStockedLog();
  const { firstReceipt } = await services.ammo.loadAmmoForm(lot.id);

  await saveReceipt(services, lot.id, { id: firstReceipt.id, receivedOn: "2026-03-01" });

  expect((await services.ammo.loadAmmoForm(lot.id)).lot.receivedOn).toBe("2026-03-01");
});

it("refuses to delete a receipt whose rounds were fired", async () => {
  const { services, lot, logRounds } = await createStockedLog({ quantity: 100 });
  const receipt = await saveReceipt(services, lot.id, { quantity: 100 });
  await logRounds(150);

  await expect(
    services.stock.deleteAdjustment({ lotId: lot.id, adjustmentId: receipt.id }),
  ).rejects.toMatchObject({
    userMessage: "That would leave this lot 50 rounds short of what was taken from it",
  });
});

it("writes a recount as its difference from the balance", async () => {
  const { services, lot } = await createStockedLog({ quantity: 500 });

  await saveRecount(services, lot.id, { quantity: 350 });

  expect(await getAdjustmentLog(services, lot)).toEqual([
    ["manual", -150],
    ["received", 500],
  ]);
});

it("keeps later sessions deducted when a recount is corrected", async () => {
  const { services, lot, logRounds } = await createStockedLog({ quantity: 500 });
  const recount = await saveRecount(services, lot.id, { quantity: 350 });
  await logRounds(100);

  await saveRecount(services, lot.id, { id: recount.id, quantity: 400 });

  expect(await getQuantityOnHand(services, lot)).toBe(300);
});

it("undoes a recount when it is deleted", async () => {
  const { services, lot } = await createStockedLog({ quantity: 500 });
  const recount = await saveRecount(services, lot.id, { quantity: 350 });

  await services.stock.deleteAdjustment({ lotId: lot.id, adjustmentId: recount.id });

  expect(await getQuantityOnHand(services, lot)).toBe(500);
});

describe("a lot of 700 that was recounted to 1,200", () => {
  let services;
  let lot;
  let recount;

  beforeEach(async () => {
    ({ services, lot } = await createStockedLog({ quantity: 700, receivedOn: "2026-09-01" }));
    recount = await saveRecount(services, lot.id, { quantity: 1_200 });
    services.adapters.clock.setTime("2026-10-20T12:00");
  });

  it.each([
    ["the day before", "2026-10-14", 1_200],
    ["the same day", "2026-10-15", 1_700],
    ["the day after", "2026-10-16", 1_700],
  ])("takes a receipt of 500 dated %s", async (_name, receivedOn, expected) => {
    await saveReceipt(services, lot.id, { quantity: 500, receivedOn });

    expect(await getQuantityOnHand(services, lot)).toBe(expected);
  });

  it("logs only the difference that a forgotten receipt does not explain", async () => {
    await saveReceipt(services, lot.id, { quantity: 450, receivedOn: "2026-09-20" });

    expect(await getAdjustmentLog(services, lot)).toEqual([
      ["manual", 50],
      ["received", 450],
      ["received", 700],
    ]);
  });

  it("keeps its count when the first quantity is corrected", async () => {
    await saveAmmoLot(services, { ...lot, quantity: 70 });

    expect(await getQuantityOnHand(services, lot)).toBe(1_200);
  });

  it("keeps its count when the first receipt is dated after the recount", async () => {
    await saveAmmoLot(services, { ...lot, receivedOn: "2026-10-18" });

    expect(await getQuantityOnHand(services, lot)).toBe(1_200);
  });

  it("returns to its count when a later receipt is dated before the recount", async () => {
    const receipt = await saveReceipt(services, lot.id, { quantity: 500 });

    await saveReceipt(services, lot.id, { ...receipt, receivedOn: "2026-09-20" });

    expect(await getQuantityOnHand(services, lot)).toBe(1_200);
  });

  it("follows a correction of a receipt that is dated on the recount's day", async () => {
    const receipt = await saveReceipt(services, lot.id, {
      quantity: 5_000,
      receivedOn: "2026-10-15",
    });

    await saveReceipt(services, lot.id, { ...receipt, quantity: 500 });

    expect(await getQuantityOnHand(services, lot)).toBe(1_700);
  });

  it("keeps its count when the first receipt's date passes the recount and returns", async () => {
    await saveAmmoLot(services, { ...lot, receivedOn: "2026-10-18" });

    await saveAmmoLot(services, lot);

    expect(await getQuantityOnHand(services, lot)).toBe(1_200);
  });

  it("keeps a second recount when the first is deleted", async () => {
    await saveRecount(services, lot.id, { quantity: 1_150 });

    await services.stock.deleteAdjustment({ lotId: lot.id, adjustmentId: recount.id });

    expect(await getQuantityOnHand(services, lot)).toBe(1_150);
  });
});

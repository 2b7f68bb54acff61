import * as fc from "fast-check";

import { UserFacingError } from "../../src/utils/errors";
import {
  createId,
  createTestServices,
  getQuantityOnHand,
  getTotalRounds,
  saveAmmoLot,
  saveFirearm,
  saveReceipt,
  saveRecount,
  saveSession,
} from "../support/test-services";

const INITIAL_QUANTITY = 300;

const pairIndex = fc.integer({ min: 0, max: 1 });
const recordIndex = fc.integer({ min: 0, max: 3 });
const quantity = fc.integer({ min: 1, max: 200 });
const line = fc.record({
  firearmIndex: pairIndex,
  lotIndex: fc.option(pairIndex),
  rounds: quantity,
});

const operation = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant("saveSession"),
      recordIndex,
      lines: fc.array(line, { minLength: 1, maxLength: 3 }),
    }),
  },
  fc.record({ type: fc.constant("deleteSession"), recordIndex }),
  fc.record({ type: fc.constant("saveReceipt"), lotIndex: pairIndex, quantity }),
  fc.record({ type: fc.constant("deleteReceipt"), lotIndex: pairIndex }),
  fc.record({ type: fc.constant("recount"), lotIndex: pairIndex, quantity }),
);

const sumRounds = (model, isCounted) =>
  model.sessions
    .flat()
    .filter(isCounted)
    .reduce((sum, { rounds }) => sum + rounds, 0);

const computeStock = (model, lotIndex) =>
  INITIAL_QUANTITY +
  model.receipts[lotIndex] +
  model.corrections[lotIndex] -
  sumRounds(model, (sessionLine) => sessionLine.lotIndex === lotIndex);

/** Returns the next model, or `model` itself when the operation would take a lot below 0. */
const applyToModel = (model, { type, recordIndex, lotIndex, lines, quantity }) => {
  const next = structuredClone(model);
  if (type === "saveSession" || type === "deleteSession") {
    next.sessions[recordIndex] = lines ?? [];
  } else if (type === "recount") {
    next.corrections[lotIndex] += quantity - computeStock(model, lotIndex);
    next.isReceiptRecounted[lotIndex] = model.receipts[lotIndex] > 0;
  } else {
    next.receipts[lotIndex] = quantity ?? 0;
    if (model.isReceiptRecounted[lotIndex]) {
      next.corrections[lotIndex] += computeStock(model, lotIndex) - computeStock(next, lotIndex);
      next.isReceiptRecounted[lotIndex] = type === "saveReceipt";
    }
  }
  return computeStock(next, 0) < 0 || computeStock(next, 1) < 0 ? model : next;
};

const createSystem = async () => {
  const services = await createTestServices();
  const firearms = [await saveFirearm(services), await saveFirearm(services)];
  const lots = [
    await saveAmmoLot(services, { quantity: INITIAL_QUANTITY }),
    await saveAmmoLot(services, { quantity: INITIAL_QUANTITY }),
  ];
  const sessionIds = Array.from({ length: 4 }, () => createId(services));
  const receiptIds = lots.map(() => createId(services));

  const handlers = {
    saveSession: ({ recordIndex, lines }) =>
      saveSession(services, {
        id: sessionIds[recordIndex],
        lines: lines.map(({ firearmIndex, lotIndex, rounds }) => ({
          firearmId: firearms[firearmIndex].id,
          lotId: lots[lotIndex]?.id ?? null,
          rounds,
        })),
      }),
    deleteSession: ({ recordIndex }) => services.sessions.deleteSession(sessionIds[recordIndex]),
    saveReceipt: ({ lotIndex, quantity }) =>
      saveReceipt(services, lots[lotIndex].id, { id: receiptIds[lotIndex], quantity }),
    deleteReceipt: ({ lotIndex }) =>
      services.stock.deleteAdjustment({
        lotId: lots[lotIndex].id,
        adjustmentId: receiptIds[lotIndex],
      }),
    recount: ({ lotIndex, quantity }) => saveRecount(services, lots[lotIndex].id, { quantity }),
  };
  const applyOperation = (nextOperation) =>
    handlers[nextOperation.type](nextOperation).catch((error) =>
      expect(error).toBeInstanceOf(UserFacingError),
    );

  return { services, firearms, lots, applyOperation };
};

it("keeps stock and round totals equal to a plain recomputation", async () => {
  const property = fc.asyncProperty(
    fc.array(operation, { minLength: 10, maxLength: 30 }),
    async (operations) => {
      const { services, firearms, lots, applyOperation } = await createSystem();
      let model = {
        sessions: [[], [], [], []],
        receipts: [0, 0],
        corrections: [0, 0],
        isReceiptRecounted: [false, false],
      };

      for (const nextOperation of operations) {
        await applyOperation(nextOperation);
        model = applyToModel(model, nextOperation);

        for (const index of [0, 1]) {
          expect(await getQuantityOnHand(services, lots[index])).toBe(computeStock(model, index));
          expect(await getTotalRounds(services, firearms[index])).toBe(
            sumRounds(model, ({ firearmIndex }) => firearmIndex === index),
          );
        }
      }
    },
  );

  await fc.assert(property, { seed: 20_261_015, numRuns: 100 });
});

import * as fc from "fast-check";

import { startServices } from "../../src/services/services";
import { UserFacingError } from "../../src/utils/errors";
import {
  createProPhone,
  createSyncedPhones,
  PASSPHRASE,
  readAllRecords,
  syncInOrder,
} from "../support/synced-phones";
import { createId, getTotalRounds, saveFirearm, saveReceipt } from "../support/test-services";

const phoneIndex = fc.integer({ min: 0, max: 2 });
const recordIndex = fc.integer({ min: 0, max: 2 });
const quantity = fc.integer({ min: 1, max: 300 });
const fault = fc.constantFrom(null, null, "unreachable", "droppedPutResponse");
const clockSkews = fc.array(fc.constantFrom(-3_600_000, 0, 3_600_000), {
  minLength: 3,
  maxLength: 3,
});

const operation = fc.record({
  type: fc.constantFrom(
    "saveSession",
    "saveSession",
    "deleteSession",
    "saveReceipt",
    "renameFirearm",
    "sync",
    "sync",
    "restart",
  ),
  phoneIndex,
  recordIndex,
  quantity,
  fault,
});

const createSystem = async (skews) => {
  const { server, first, second, code, firearm, lot, logRounds } = await createSyncedPhones({
    quantity: 500,
  });
  const phones = [first, second, await createProPhone(server)];
  await phones[2].sync.joinVault({ code, passphrase: PASSPHRASE });
  await syncInOrder(phones[2]);
  // A common start makes equal updatedAt values likely between phones with the same skew.
  const startTime = first.adapters.clock.now();
  phones.forEach((phone, index) => phone.adapters.clock.setTime(startTime + skews[index]));
  const sessionIds = phones.map(createId);
  const receiptIds = phones.map(createId);

  const handlers = {
    saveSession: (phone, step) =>
      logRounds(phone, step.quantity, { id: sessionIds[step.recordIndex] }),
    deleteSession: (phone, step) => phone.sessions.deleteSession(sessionIds[step.recordIndex]),
    saveReceipt: (phone, step) =>
      saveReceipt(phone, lot.id, { id: receiptIds[step.recordIndex], quantity: step.quantity }),
    renameFirearm: (phone, step) =>
      saveFirearm(phone, { ...firearm, nickname: `Name ${step.quantity}` }),
    sync: async (phone, step) => {
      phone.adapters.syncApi.setFault(step.fault);
      await syncInOrder(phone);
      phone.adapters.syncApi.setFault(null);
    },
    restart: async (phone, step) => {
      await phone.stop();
      phones[step.phoneIndex] = await startServices(phone.adapters);
    },
  };
  const applyOperation = (step) =>
    handlers[step.type](phones[step.phoneIndex], step).catch((error) =>
      expect(error).toBeInstanceOf(UserFacingError),
    );

  return { phones, firearm, lot, applyOperation };
};

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

const listLiveData = (records, expectedType) =>
  records
    .filter(({ type, data }) => type === expectedType && data.deletedAt === null)
    .map(({ data }) => data);

it("converges on three phones, with stock equal to a plain recomputation", async () => {
  const property = fc.asyncProperty(
    clockSkews,
    fc.array(operation, { minLength: 15, maxLength: 40 }),
    async (skews, operations) => {
      const { phones, firearm, lot, applyOperation } = await createSystem(skews);
      for (const step of operations) {
        await applyOperation(step);
      }

      await syncInOrder(...phones, ...phones);

      const records = await readAllRecords(phones[0]);
      const roundsFired = sumValues(
        listLiveData(records, "session").flatMap(({ lines }) => lines.map(({ rounds }) => rounds)),
      );
      const roundsReceived = sumValues(
        listLiveData(records, "ammoAdjustment").map(({ delta }) => delta),
      );
      for (const phone of phones) {
        expect(await readAllRecords(phone)).toEqual(records);
        expect((await phone.ammo.loadAmmoDetail(lot.id, 1)).lot.balance).toBe(
          roundsReceived - roundsFired,
        );
        expect(await getTotalRounds(phone, firearm)).toBe(roundsFired);
      }
    },
  );

  await fc.assert(property, { seed: 20_261_015, numRuns: 40 });
}, 180_000);

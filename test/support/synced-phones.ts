import { createFakeNetwork } from "../../dev/stand-ins/fake-network";
import { createMemorySyncServer } from "../../dev/stand-ins/memory-sync-server";
import {
  listRecordVersions,
  readPortableRecords,
} from "../../src/database/portable/portable-records";
import { getSyncStatus } from "../../src/services/sync/sync-store";

import { createTestServices, saveAmmoLot, saveFirearm, saveSession } from "./test-services";

export const PASSPHRASE = "brass and walnut stock";

export const createProPhone = async (server) => {
  const phone = await createTestServices({ syncApi: createFakeNetwork(server) });
  await phone.entitlement.buyPro();
  return phone;
};

export const syncInOrder = async (...phones) => {
  for (const phone of phones) {
    await phone.sync.requestSync();
  }
};

export const getStatus = (phone) =>
  getSyncStatus(phone.sync.store.getState(), phone.entitlement.isPro());

const sortById = (items, getId) =>
  items.sort((first, second) => getId(first).localeCompare(getId(second)));

export const readAllRecords = async ({ database }) => {
  const records = await database.read(async (sql) =>
    readPortableRecords(sql, await listRecordVersions(sql)),
  );
  records.forEach(({ data }) => sortById(data.adjustments ?? [], ({ id }) => id));
  return JSON.parse(JSON.stringify(sortById(records, ({ data }) => data.id)));
};

/** Two phones in one vault that both hold a Glock 19 and a Federal lot. */
export const createSyncedPhones = async (lotFields = {}, server = createMemorySyncServer()) => {
  const first = await createProPhone(server);
  const second = await createProPhone(server);
  const firearm = await saveFirearm(first);
  const lot = await saveAmmoLot(first, lotFields);
  const code = await first.sync.createVault(PASSPHRASE);
  await second.sync.joinVault({ code, passphrase: PASSPHRASE });
  await syncInOrder(first, second);

  const logRounds = (phone, rounds, sessionFields = {}) =>
    saveSession(phone, {
      lines: [{ firearmId: firearm.id, lotId: lot.id, rounds }],
      ...sessionFields,
    });
  return {
    server,
    first,
    second,
    code,
    firearm,
    lot,
    logRounds,
    syncBoth: () => syncInOrder(first, second, first),
  };
};

import { createSyncedPhones, getStatus, syncInOrder } from "../../../test/support/synced-phones";
import { getQuantityOnHand, saveFirearm } from "../../../test/support/test-services";
import { startServices } from "../services";

import { encryptRecord } from "./record-format";
import { openVault } from "./vault-registration";

const getVault = (server) => [...server.vaults.values()][0];

it("uploads an edit made during an upload with the next sync", async () => {
  const { server, first, second, firearm } = await createSyncedPhones();
  const { putRecords } = server;
  jest.spyOn(server, "putRecords").mockImplementationOnce(async (...args) => {
    await saveFirearm(first, { ...firearm, nickname: "During" });
    return putRecords(...args);
  });
  await saveFirearm(first, { ...firearm, nickname: "Before" });

  await syncInOrder(first, first, second);

  expect((await second.firearms.loadFirearmForm(firearm.id)).firearm.nickname).toBe("During");
});

it("keeps the queue across a restart", async () => {
  const { first, second, lot, logRounds } = await createSyncedPhones({ quantity: 500 });
  await logRounds(first, 150);

  await syncInOrder(await startServices(first.adapters), second);

  expect(await getQuantityOnHand(second, lot)).toBe(350);
});

describe("a record that the server has lost", () => {
  it.each([
    ["on Sync now", (phone) => phone.sync.requestSync("full")],
    ["a week later", (phone) => phone.adapters.clock.advanceBy(7 * 86_400_000)],
    ["when the server's counter is below the cursor", (_phone, vault) => (vault.version = 1)],
  ])("is uploaded again %s", async (_name, triggerFullSync) => {
    const { server, second, firearm } = await createSyncedPhones();
    getVault(server).records.clear();

    await triggerFullSync(second, getVault(server));
    await syncInOrder(second);

    expect(getVault(server).records.has(firearm.id)).toBe(true);
  });
});

it("skips and counts records whose ciphertexts were swapped", async () => {
  const { server, second, firearm, lot } = await createSyncedPhones();
  const [firearmRow, lotRow] = [firearm, lot].map(({ id }) => getVault(server).records.get(id));
  [firearmRow.ciphertext, lotRow.ciphertext] = [lotRow.ciphertext, firearmRow.ciphertext];

  await second.sync.requestSync("full");

  expect((await second.sync.loadSyncSummary()).skippedRecordCount).toBe(2);
});

it("keeps a record whose deleted flag the server flipped", async () => {
  const { server, second, firearm } = await createSyncedPhones();
  getVault(server).records.get(firearm.id).deleted = true;

  await second.sync.requestSync("full");

  expect((await second.home.loadHome()).firearmCount).toBe(1);
});

it("stops at a newer schema version and keeps the cursor", async () => {
  const { server, first, second } = await createSyncedPhones();
  const vault = await openVault(
    first.adapters.crypto,
    first.sync.store.getState().membership.secrets,
  );
  const futureRecord = {
    schemaVersion: 2,
    type: "optic",
    data: { id: "optic", updatedAt: 1, deletedAt: null },
  };
  await server.putRecords(vault, [await encryptRecord(vault, futureRecord)]);

  await syncInOrder(second);

  expect(getStatus(second)).toBe("updateNeeded");
  expect((await second.sync.loadSyncSummary()).lastPulledVersion).toBe(3);
});

it("pulls a page again after its commit failed", async () => {
  const { first, second, lot, logRounds } = await createSyncedPhones({ quantity: 500 });
  await logRounds(first, 150);
  second.adapters.database.failNext("REPLACE INTO sessionLines");

  await syncInOrder(first, second, second);

  expect(await getQuantityOnHand(second, lot)).toBe(350);
});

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

it("takes the newer version that reached the server between its pull and its push", async () => {
  const { server, first, second, firearm } = await createSyncedPhones();
  await saveFirearm(first, { ...firearm, nickname: "Older" });
  second.adapters.clock.advanceBy(60_000);
  await saveFirearm(second, { ...firearm, nickname: "Newer" });
  const { putRecords } = server;
  jest.spyOn(server, "putRecords").mockImplementationOnce(async (...args) => {
    await syncInOrder(second);
    return putRecords(...args);
  });

  await syncInOrder(first);

  expect((await first.firearms.loadFirearmForm(firearm.id)).firearm.nickname).toBe("Newer");
});

it("uploads nothing after the phone leaves the vault during a pull", async () => {
  const { server, first, logRounds } = await createSyncedPhones();
  const session = await logRounds(first, 10);
  const { getChanges } = server;
  jest.spyOn(server, "leaveVault").mockResolvedValue({ ok: false, problem: "unreachable" });
  jest.spyOn(server, "getChanges").mockImplementationOnce(async (...args) => {
    await first.sync.leaveVault();
    return getChanges(...args);
  });

  await syncInOrder(first);

  expect(getVault(server).records.has(session.id)).toBe(false);
});

it("uploads new records although the full pull fails", async () => {
  const { server, second, logRounds } = await createSyncedPhones();
  const session = await logRounds(second, 10);
  const { getChanges } = server;
  jest
    .spyOn(server, "getChanges")
    .mockImplementation(async (device, since) =>
      since === 0 ? { ok: false, problem: "unreachable" } : getChanges(device, since),
    );

  await second.sync.requestSync("full");

  expect(getVault(server).records.has(session.id)).toBe(true);
});

it("splits an upload of large records into several requests", async () => {
  const { server, first, logRounds } = await createSyncedPhones();
  await Promise.all(
    Array.from({ length: 100 }, () => logRounds(first, 1, { notes: "x".repeat(5_000) })),
  );
  const putRecords = jest.spyOn(server, "putRecords");

  await syncInOrder(first);

  expect(putRecords.mock.calls.map(([, records]) => records.length)).toEqual([50, 50]);
});

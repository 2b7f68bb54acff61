import { createMemorySyncServer } from "../../../dev/stand-ins/memory-sync-server";
import {
  createProPhone,
  createSyncedPhones,
  getStatus,
  PASSPHRASE,
  syncInOrder,
} from "../../../test/support/synced-phones";
import { getQuantityOnHand } from "../../../test/support/test-services";

describe("joining an empty vault", () => {
  it.each([
    ["a wrong passphrase", { passphrase: "another passphrase" }, null, "Passphrase incorrect"],
    ["an unknown code", { code: "0".repeat(24) }, null, "No vault has this code"],
    [
      "no connection",
      {},
      "unreachable",
      "No connection to the server. Check your network and try again.",
    ],
  ])("has its own message for %s", async (_name, changes, fault, expectedMessage) => {
    const server = createMemorySyncServer();
    const code = await (await createProPhone(server)).sync.createVault(PASSPHRASE);
    const phone = await createProPhone(server);
    phone.adapters.syncApi.setFault(fault);

    await expect(
      phone.sync.joinVault({ code, passphrase: PASSPHRASE, ...changes }),
    ).rejects.toMatchObject({ userMessage: expectedMessage });
  });
});

it.each([
  ["unreachable", "waiting"],
  ["rateLimited", "waiting"],
  ["unauthorized", "removed"],
  ["vaultFull", "vaultFull"],
  ["rejected", "error"],
])(
  "turns the problem %s into the status %s and keeps the queue",
  async (problem, expectedStatus) => {
    const { first, logRounds } = await createSyncedPhones();
    await logRounds(first, 10);
    first.adapters.syncApi.setFault(problem);

    await syncInOrder(first);

    expect(getStatus(first)).toBe(expectedStatus);
    expect((await first.sync.loadSyncSummary()).pendingCount).toBe(1);
  },
);

it("pauses without a request when Pro lapses", async () => {
  const { first } = await createSyncedPhones();
  const callCount = first.adapters.syncApi.getCallCount();
  first.adapters.billing.setState("lapsed");
  await first.entitlement.refreshEntitlement();

  await syncInOrder(first);

  expect(getStatus(first)).toBe("paused");
  expect(first.adapters.syncApi.getCallCount()).toBe(callCount);
});

it("leaves offline, forgetting the secrets and keeping the records", async () => {
  const { first, lot } = await createSyncedPhones({ quantity: 500 });
  first.adapters.syncApi.setFault("unreachable");

  await first.sync.leaveVault();

  expect(await first.adapters.secureStore.getItem("vault")).toBeNull();
  expect(await getQuantityOnHand(first, lot)).toBe(500);
});

it("stops the other phone when the backup is deleted", async () => {
  const { first, second } = await createSyncedPhones();

  await first.sync.deleteVault();
  await syncInOrder(second);

  expect([getStatus(first), getStatus(second)]).toEqual(["off", "removed"]);
});

it("leaves the other phone's records alone when all data is deleted", async () => {
  const { first, second, lot } = await createSyncedPhones({ quantity: 500 });

  await first.deleteAllData();
  await second.sync.requestSync("full");

  expect(await getQuantityOnHand(second, lot)).toBe(500);
});

it.each([
  [true, ["sync.vaultFull"]],
  [false, []],
])("with areDiagnosticsOn=%s, reports %j", async (areDiagnosticsOn, expectedCodes) => {
  const { server, first, logRounds } = await createSyncedPhones();
  jest.spyOn(server, "putRecords").mockResolvedValue({ ok: false, problem: "vaultFull" });
  await first.settings.updateSettings({ areDiagnosticsOn });
  await logRounds(first, 10);

  await syncInOrder(first);

  expect(server.errorCodes).toEqual(expectedCodes);
});

it("removes the phone from the vault when all data is deleted", async () => {
  const { server, first } = await createSyncedPhones();

  await first.deleteAllData();

  expect([...server.vaults.values()][0].deviceIds.size).toBe(1);
});

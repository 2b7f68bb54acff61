import { randomBytes, randomUUID } from "node:crypto";

import { createMemorySyncServer } from "../../dev/stand-ins/memory-sync-server";
import { createHttpSyncApi } from "../../src/adapters/http-sync-api";
import { startRealServer } from "../support/real-server";

const createHex = (byteCount) => randomBytes(byteCount).toString("hex");

const createRecord = (fields = {}) => ({
  recordId: randomUUID(),
  updatedAt: 10,
  deleted: false,
  ciphertext: "AAAA",
  ...fields,
});

let realServer;

beforeAll(async () => {
  realServer = await startRealServer();
});
afterAll(() => realServer.stop());

describe.each([
  ["the in-memory server", createMemorySyncServer],
  ["the real server", () => createHttpSyncApi(realServer.serverUrl, "ios")],
])("%s", (_name, createApi) => {
  let api;
  let vault;

  const listRecords = async (since = 0) => (await api.getChanges(vault, since)).data.records;
  const createJoinRequest = (joinToken) => ({
    vaultId: vault.vaultId,
    deviceId: createHex(32),
    joinToken,
  });

  beforeEach(async () => {
    api = createApi();
    vault = {
      vaultId: createHex(16),
      deviceId: createHex(32),
      joinToken: createHex(32),
      encryptedJoinToken: "BBBB",
    };
    await api.createVault(vault);
  });

  it("accepts a repeated create", async () => {
    expect(await api.createVault(vault)).toMatchObject({ ok: true });
  });

  it("rejects a create with another token", async () => {
    expect(await api.createVault({ ...vault, joinToken: createHex(32) })).toMatchObject({
      problem: "rejected",
    });
  });

  it("returns the encrypted join token", async () => {
    expect((await api.getJoinToken(vault.vaultId)).data).toEqual({ encryptedJoinToken: "BBBB" });
  });

  it("reports an unknown vault", async () => {
    expect(await api.getJoinToken(createHex(16))).toMatchObject({ problem: "vaultNotFound" });
  });

  it("refuses a join with the wrong token", async () => {
    expect(await api.joinVault(createJoinRequest(createHex(32)))).toMatchObject({
      problem: "unauthorized",
    });
  });

  it("gives a joined device the vault's records", async () => {
    const record = createRecord();
    const device = createJoinRequest(vault.joinToken);
    await api.putRecords(vault, [record]);

    await api.joinVault(device);

    expect((await api.getChanges(device, 0)).data).toEqual({
      records: [{ ...record, version: 1 }],
      hasMore: false,
      latestVersion: 1,
    });
  });

  it("replaces a record with a greater updatedAt", async () => {
    const record = createRecord({ updatedAt: 10 });
    await api.putRecords(vault, [record]);

    await api.putRecords(vault, [{ ...record, updatedAt: 11, deleted: true }]);

    expect(await listRecords()).toMatchObject([{ updatedAt: 11, deleted: true, version: 2 }]);
  });

  it.each([9, 10])("reports updatedAt=%i as stale against 10", async (updatedAt) => {
    const record = createRecord({ updatedAt: 10 });
    await api.putRecords(vault, [record]);

    const { data } = await api.putRecords(vault, [{ ...record, updatedAt }]);

    expect(data.staleRecordIds).toEqual([record.recordId]);
  });

  it("pages at 500 records with an exclusive cursor", async () => {
    await api.putRecords(
      vault,
      Array.from({ length: 500 }, () => createRecord()),
    );
    await api.putRecords(vault, [createRecord()]);

    expect((await api.getChanges(vault, 0)).data).toMatchObject({
      hasMore: true,
      latestVersion: 501,
    });
    expect(await listRecords(500)).toMatchObject([{ version: 501 }]);
  });

  it("rejects a batch of 501 records", async () => {
    const records = Array.from({ length: 501 }, () => createRecord());

    expect(await api.putRecords(vault, records)).toMatchObject({ problem: "rejected" });
  });

  it("refuses a device that has left", async () => {
    await api.leaveVault(vault);

    expect(await api.getChanges(vault, 0)).toMatchObject({ problem: "unauthorized" });
  });

  it("forgets a deleted vault", async () => {
    await api.deleteVault(vault);

    expect(await api.getJoinToken(vault.vaultId)).toMatchObject({ problem: "vaultNotFound" });
  });

  it("accepts a diagnostic", async () => {
    expect(await api.reportDiagnostic("sync.updateNeeded")).toMatchObject({ ok: true });
  });
});

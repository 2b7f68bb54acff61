import type {
  ApiProblem,
  ApiResult,
  DeviceCredentials,
  StoredRecord,
  SyncApi,
} from "../../src/types/sync-api";

const MAX_RECORD_COUNT = 500;

type Vault = {
  joinToken: string;
  encryptedJoinToken: string;
  deviceIds: Set<string>;
  records: Map<string, StoredRecord>;
  version: number;
};

/** Tests read and alter `vaults` directly, as someone with access to the database could. */
export type MemorySyncServer = SyncApi & { vaults: Map<string, Vault>; errorCodes: string[] };

const succeedWith = <Data>(data: Data): ApiResult<Data> => ({ ok: true, data });
const failWith = (problem: ApiProblem): ApiResult<never> => ({ ok: false, problem });

export const createMemorySyncServer = (): MemorySyncServer => {
  const vaults = new Map<string, Vault>();
  const errorCodes: string[] = [];

  const runAsDevice = async <Data>(
    { vaultId, deviceId }: DeviceCredentials,
    handleCall: (vault: Vault) => ApiResult<Data>,
  ) => {
    const vault = vaults.get(vaultId);
    return vault?.deviceIds.has(deviceId) ? handleCall(vault) : failWith("unauthorized");
  };

  const joinVault: SyncApi["joinVault"] = async ({ vaultId, deviceId, joinToken }) => {
    const vault = vaults.get(vaultId);
    if (vault?.joinToken !== joinToken) {
      return failWith("unauthorized");
    }
    vault.deviceIds.add(deviceId);
    return succeedWith(null);
  };

  return {
    vaults,
    errorCodes,
    joinVault,

    createVault: async (request) => {
      const { vaultId, joinToken, encryptedJoinToken } = request;
      if (!vaults.has(vaultId)) {
        vaults.set(vaultId, {
          joinToken,
          encryptedJoinToken,
          deviceIds: new Set(),
          records: new Map(),
          version: 0,
        });
      }
      return (await joinVault(request)).ok ? succeedWith(null) : failWith("rejected");
    },

    getJoinToken: async (vaultId) => {
      const vault = vaults.get(vaultId);
      return vault
        ? succeedWith({ encryptedJoinToken: vault.encryptedJoinToken })
        : failWith("vaultNotFound");
    },

    getChanges: (device, since) =>
      runAsDevice(device, (vault) => {
        const records = [...vault.records.values()]
          .filter(({ version }) => version > since)
          .sort((first, second) => first.version - second.version);
        return succeedWith({
          records: records.slice(0, MAX_RECORD_COUNT),
          hasMore: records.length > MAX_RECORD_COUNT,
          latestVersion: vault.version,
        });
      }),

    putRecords: (device, records) =>
      runAsDevice(device, (vault) => {
        const recordIds = new Set(records.map(({ recordId }) => recordId));
        if (records.length > MAX_RECORD_COUNT || recordIds.size < records.length) {
          return failWith("rejected");
        }
        const staleRecordIds: string[] = [];
        for (const record of records) {
          if (record.updatedAt > (vault.records.get(record.recordId)?.updatedAt ?? -1)) {
            vault.version += 1;
            vault.records.set(record.recordId, { ...record, version: vault.version });
          } else {
            staleRecordIds.push(record.recordId);
          }
        }
        return succeedWith({ staleRecordIds });
      }),

    leaveVault: (device) =>
      runAsDevice(device, (vault) => succeedWith(vault.deviceIds.delete(device.deviceId))),

    deleteVault: (device) => runAsDevice(device, () => succeedWith(vaults.delete(device.vaultId))),

    reportDiagnostic: async (errorCode) => succeedWith(errorCodes.push(errorCode)),
  };
};

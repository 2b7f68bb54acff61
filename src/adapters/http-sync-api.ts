import { type AxiosRequestConfig, create, isAxiosError } from "axios";
import { z } from "zod";

import type { components } from "../types/api.generated";
import type {
  ApiProblem,
  ApiResult,
  DeviceCredentials,
  DevicePlatform,
  SyncApi,
} from "../types/sync-api";
import { APP_VERSION } from "../utils/app-version";

const TIMEOUT_MS = 15_000;

const joinTokenSchema = z.object({ encryptedJoinToken: z.string() });
const putRecordsSchema = z.object({ staleRecordIds: z.array(z.string()) });
const changesSchema = z.object({
  records: z.array(
    z.object({
      recordId: z.string(),
      updatedAt: z.number(),
      deleted: z.boolean(),
      ciphertext: z.string(),
      version: z.number(),
    }),
  ),
  hasMore: z.boolean(),
  latestVersion: z.number(),
});
const emptySchema = z.unknown();

const toProblem = (error: unknown): ApiProblem => {
  const response =
    isAxiosError<components["schemas"]["ErrorResponse"] | null>(error) && error.response;
  if (!response || response.status >= 500 || response.status === 408) {
    return "unreachable";
  }
  if (response.status === 401 || response.status === 403) {
    return "unauthorized";
  }
  if (response.status === 429) {
    return "rateLimited";
  }
  if (response.data?.code === "vault_not_found") {
    return "vaultNotFound";
  }
  return response.data?.code === "vault_full" ? "vaultFull" : "rejected";
};

const toDeviceRequest = (
  { vaultId, deviceId }: DeviceCredentials,
  method: string,
  path: string,
): AxiosRequestConfig => ({
  method,
  url: `/vaults/${vaultId}${path}`,
  headers: { Authorization: `Bearer ${deviceId}` },
});

/** A build without `serverUrl` has no sync, and every call answers "notConfigured". */
export const createHttpSyncApi = (
  serverUrl: string | undefined,
  platform: DevicePlatform,
): SyncApi => {
  const client = create({ baseURL: serverUrl, timeout: TIMEOUT_MS });

  const sendRequest = async <Data>(
    schema: z.ZodType<Data>,
    config: AxiosRequestConfig,
  ): Promise<ApiResult<Data>> => {
    if (!serverUrl) {
      return { ok: false, problem: "notConfigured" };
    }
    try {
      return { ok: true, data: schema.parse((await client.request(config)).data) };
    } catch (error) {
      return { ok: false, problem: toProblem(error) };
    }
  };
  const postJson = (url: string, data: object) =>
    sendRequest(emptySchema, { method: "POST", url, data });

  return {
    createVault: (request) => postJson("/vaults", request),
    getJoinToken: (vaultId) =>
      sendRequest(joinTokenSchema, { url: `/vaults/${vaultId}/join-token` }),
    joinVault: (request) => postJson("/vaults/join", request),
    getChanges: (device, since) =>
      sendRequest(changesSchema, {
        ...toDeviceRequest(device, "GET", "/changes"),
        params: { since },
      }),
    putRecords: (device, records) =>
      sendRequest(putRecordsSchema, {
        ...toDeviceRequest(device, "PUT", "/records"),
        data: { records },
      }),
    leaveVault: (device) =>
      sendRequest(emptySchema, toDeviceRequest(device, "DELETE", "/devices/current")),
    deleteVault: (device) => sendRequest(emptySchema, toDeviceRequest(device, "DELETE", "")),
    reportDiagnostic: (errorCode) =>
      postJson("/diagnostics", { errorCode, appVersion: APP_VERSION, platform }),
  };
};

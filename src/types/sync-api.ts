import type { components } from "./api.generated";

type Schemas = components["schemas"];

export type UploadedRecord = Schemas["UploadedRecord"];
export type StoredRecord = Schemas["StoredRecord"];
export type DevicePlatform = Schemas["DiagnosticRequest"]["platform"];

/** "unreachable" covers no connection, a timeout and a 5xx; "rejected" any other 4xx. */
export type ApiProblem =
  | "notConfigured"
  | "unreachable"
  | "rateLimited"
  | "unauthorized"
  | "vaultNotFound"
  | "vaultFull"
  | "rejected";

export type ApiResult<Data = unknown> =
  { ok: true; data: Data } | { ok: false; problem: ApiProblem };

export type DeviceCredentials = { vaultId: string; deviceId: string };

/** No method rejects. */
export type SyncApi = {
  createVault: (request: Schemas["CreateVaultRequest"]) => Promise<ApiResult>;
  getJoinToken: (vaultId: string) => Promise<ApiResult<Schemas["JoinTokenResponse"]>>;
  joinVault: (request: Schemas["JoinVaultRequest"]) => Promise<ApiResult>;
  getChanges: (
    device: DeviceCredentials,
    since: number,
  ) => Promise<ApiResult<Schemas["ChangesResponse"]>>;
  putRecords: (
    device: DeviceCredentials,
    records: UploadedRecord[],
  ) => Promise<ApiResult<Schemas["PutRecordsResponse"]>>;
  leaveVault: (device: DeviceCredentials) => Promise<ApiResult>;
  deleteVault: (device: DeviceCredentials) => Promise<ApiResult>;
  reportDiagnostic: (errorCode: string) => Promise<ApiResult>;
};

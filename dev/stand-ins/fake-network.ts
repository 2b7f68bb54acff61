import type { ApiProblem, ApiResult, SyncApi } from "../../src/types/sync-api";

/** With "droppedPutResponse", the server applies an upload but its answer never arrives. */
export type NetworkFault = ApiProblem | "droppedPutResponse";

export type FakeNetwork = SyncApi & {
  setFault: (fault: NetworkFault | null) => void;
  getCallCount: () => number;
};

type ApiCall = (...args: unknown[]) => Promise<ApiResult>;

/** One phone's connection to `server`. */
export const createFakeNetwork = (server: SyncApi): FakeNetwork => {
  let fault: NetworkFault | null = null;
  let callCount = 0;

  const wrapCall = <Name extends keyof SyncApi>(name: Name): SyncApi[Name] => {
    const call: ApiCall = async (...args) => {
      callCount += 1;
      if (fault !== null && fault !== "droppedPutResponse") {
        return { ok: false, problem: fault };
      }
      const result = await (server[name] as ApiCall)(...args);
      return fault !== null && name === "putRecords"
        ? { ok: false, problem: "unreachable" }
        : result;
    };
    return call as SyncApi[Name];
  };

  return {
    createVault: wrapCall("createVault"),
    getJoinToken: wrapCall("getJoinToken"),
    joinVault: wrapCall("joinVault"),
    getChanges: wrapCall("getChanges"),
    putRecords: wrapCall("putRecords"),
    leaveVault: wrapCall("leaveVault"),
    deleteVault: wrapCall("deleteVault"),
    reportDiagnostic: wrapCall("reportDiagnostic"),
    setFault: (nextFault) => {
      fault = nextFault;
    },
    getCallCount: () => callCount,
  };
};

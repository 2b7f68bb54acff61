import type { SyncOutcome } from "../../domain/sync-status";
import type { ApiProblem } from "../../types/sync-api";
import type { ServiceContext } from "../service-context";

import { ApiError, unwrapResult } from "./api-error";
import { NewerFormatError } from "./record-format";
import { runSync, type SyncMode } from "./run-sync";
import type { SyncRun } from "./sync-run";
import type { SyncStore } from "./sync-store";
import { openVault } from "./vault-registration";

const OUTCOMES_BY_PROBLEM: Record<ApiProblem, SyncOutcome | "removed"> = {
  unreachable: "waiting",
  rateLimited: "waiting",
  unauthorized: "removed",
  vaultFull: "vaultFull",
  vaultNotFound: "error",
  notConfigured: "error",
  rejected: "error",
};

const toOutcome = (error: unknown): SyncOutcome | "removed" => {
  if (error instanceof ApiError) {
    return OUTCOMES_BY_PROBLEM[error.problem];
  }
  return error instanceof NewerFormatError ? "updateNeeded" : "error";
};

/** Runs one sync when the phone is in a vault and has Pro, and records the outcome in `store`. */
export const attemptSync = async (
  context: ServiceContext,
  store: SyncStore,
  mode: SyncMode,
): Promise<void> => {
  const { crypto, entitlement, settings, syncApi } = context;
  const { membership } = store.getState();
  if (membership.state !== "member" || !entitlement.isPro()) {
    return;
  }

  const hasLeft = (): boolean => store.getState().membership !== membership;
  const assertMember = (): void => {
    if (hasLeft()) {
      throw new Error("The vault membership changed during the sync");
    }
  };
  const callApi: SyncRun["callApi"] = async (call) => {
    assertMember();
    const result = await call(syncApi);
    assertMember();
    return unwrapResult(result);
  };
  const onProgress: SyncRun["onProgress"] = (progress) => store.setState({ progress });

  store.setState({ outcome: "syncing", progress: { label: "Downloading", ratio: 0 } });
  const outcome = await openVault(crypto, membership.secrets)
    .then((vault) => runSync({ ...context, vault, callApi, onProgress }, mode))
    .then((): SyncOutcome => "idle", toOutcome);

  if (hasLeft()) {
    return;
  }
  if (outcome === "removed") {
    await store
      .saveMembership({ state: "removed", code: membership.secrets.code }, membership)
      .catch(() => store.setState({ outcome: "error", progress: null }));
    return;
  }
  store.setState({ outcome, progress: null });
  if (outcome !== "idle" && outcome !== "waiting" && settings.store.getState().areDiagnosticsOn) {
    void syncApi.reportDiagnostic(`sync.${outcome}`);
  }
};

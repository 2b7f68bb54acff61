import { getUserMessage } from "../utils/errors";

import { showToast } from "./toast-store";

export const showFailureToast = (
  error: unknown,
  fallbackMessage = "That didn't work. Nothing was changed.",
): void => showToast(getUserMessage(error, fallbackMessage), "error");

/** Runs a user action that has no form to show its failure in. */
export const runAction = async (
  action: () => Promise<unknown>,
  failureMessage?: string,
): Promise<void> => {
  await action().catch((error: unknown) => showFailureToast(error, failureMessage));
};

import { getUserMessage } from "../utils/errors";

import { showToast } from "./toast-store";

/** Runs a user action that has no form to show its failure in. */
export const runAction = async (
  action: () => Promise<unknown>,
  failureMessage = "That didn't work. Nothing was changed.",
): Promise<void> => {
  try {
    await action();
  } catch (error) {
    showToast(getUserMessage(error, failureMessage), "error");
  }
};

import { useRef, useState } from "react";

import type { runAction } from "./run-action";
import { clearToast } from "./toast-store";
import { useShowFailure } from "./use-show-failure";

type ExclusiveAction = { isRunning: boolean; runExclusively: typeof runAction };

/** Like `runAction`, but ignores a call while an earlier one is still running. */
export const useExclusiveAction = (): ExclusiveAction => {
  const showFailure = useShowFailure();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables its button.
  const isRunningRef = useRef(false);

  const markRunning = (value: boolean): void => {
    isRunningRef.current = value;
    setIsRunning(value);
  };

  return {
    isRunning,
    runExclusively: async (action, failureMessage) => {
      if (isRunningRef.current) {
        return;
      }
      markRunning(true);
      clearToast();
      await action().catch((error: unknown) => showFailure(error, failureMessage));
      markRunning(false);
    },
  };
};

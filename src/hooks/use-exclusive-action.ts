import { useRef, useState } from "react";

import { runAction } from "./run-action";

type ExclusiveAction = { isRunning: boolean; runExclusively: typeof runAction };

/** Like `runAction`, but ignores a call while an earlier one is still running. */
export const useExclusiveAction = (): ExclusiveAction => {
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
      if (!isRunningRef.current) {
        markRunning(true);
        await runAction(action, failureMessage);
        markRunning(false);
      }
    },
  };
};

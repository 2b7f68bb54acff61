import { useEffect, useRef, useState } from "react";

import type { Progress, ProgressListener } from "../types/progress";
import { UserFacingError } from "../utils/errors";

type TaskProgress = {
  /** Null while no task is running. */
  progress: Progress | null;
  trackTask: <Result>(task: (onProgress: ProgressListener) => Promise<Result>) => Promise<Result>;
  cancelTask: () => void;
};

const toPercent = ({ ratio }: Progress): number => Math.floor(ratio * 100);

/** After `cancelTask`, or after leaving the screen, the task stops at its next progress report. */
export const useTaskProgress = (): TaskProgress => {
  const [progress, setProgress] = useState<Progress | null>(null);
  const isCancelledRef = useRef(false);

  const cancelTask = (): void => {
    isCancelledRef.current = true;
  };
  useEffect(() => cancelTask, []);

  const trackTask: TaskProgress["trackTask"] = (task) => {
    isCancelledRef.current = false;
    let shownProgress: Progress | undefined;

    const onProgress = (next: Progress): void => {
      if (isCancelledRef.current) {
        throw new UserFacingError(`The task was cancelled at ratio=${next.ratio}`, {
          userMessage: "Cancelled. Nothing was changed.",
        });
      }
      // Key derivation reports thousands of steps, so only whole percents render.
      if (next.label !== shownProgress?.label || toPercent(next) !== toPercent(shownProgress)) {
        shownProgress = next;
        setProgress(next);
      }
    };
    return task(onProgress).finally(() => setProgress(null));
  };

  return { progress, trackTask, cancelTask };
};

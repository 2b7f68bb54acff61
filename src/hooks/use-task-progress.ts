import { useEffect, useRef, useState } from "react";

import type { Progress, TaskControl } from "../types/progress";

type TaskProgress = {
  /** Null while no task is running. */
  progress: Progress | null;
  trackTask: <Result>(task: (control: TaskControl) => Promise<Result>) => Promise<Result>;
  cancelTask: () => void;
};

/** Leaving the screen cancels the running task. */
export const useTaskProgress = (): TaskProgress => {
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const trackTask: TaskProgress["trackTask"] = (task) => {
    controllerRef.current = new AbortController();
    let shownProgress: Progress | undefined;
    // Key derivation reports thousands of steps, so only whole percents render.
    const onProgress = (next: Progress): void => {
      if (next.label !== shownProgress?.label || next.ratio - shownProgress.ratio >= 0.01) {
        shownProgress = next;
        setProgress(next);
      }
    };
    return task({ onProgress, signal: controllerRef.current.signal }).finally(() =>
      setProgress(null),
    );
  };

  return { progress, trackTask, cancelTask: () => controllerRef.current?.abort() };
};

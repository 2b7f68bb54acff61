import { useEffect, useRef, useState } from "react";

import type { Progress } from "../../components";
import { useToastStore } from "../../hooks/toast-store";
import { useExclusiveAction } from "../../hooks/use-exclusive-action";
import { useServices } from "../../hooks/use-services";
import type { ExportRequest } from "../../types/export";

type ExportRunner = {
  /** Null while no file is being made. */
  progress: Progress | null;
  runExport: (request: ExportRequest) => Promise<void>;
};

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/** Makes the file and opens the share sheet. Leaving the screen stops it at the next step. */
export const useExportRunner = (onShared: () => void): ExportRunner => {
  const services = useServices();
  const { runExclusively } = useExclusiveAction();
  const [progress, setProgress] = useState<Progress | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const exportAndShare = async (request: ExportRequest): Promise<void> => {
    // The error of an earlier attempt would read as this one's.
    useToastStore.setState({ toast: null });
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;

    const reportProgress = async (nextProgress: Progress): Promise<void> => {
      setProgress(nextProgress);
      await waitForFrame();
      if (signal.aborted) {
        throw new Error(`Export aborted at ratio=${nextProgress.ratio}`);
      }
    };

    try {
      const file = await services.exports.createFile(request, reportProgress);
      await reportProgress({ label: "Ready to share", ratio: 1 });
      await services.exports.shareFile(file);
      onShared();
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      setProgress(null);
    }
  };

  return {
    progress,
    runExport: (request) =>
      runExclusively(
        () => exportAndShare(request),
        "Couldn't export. Try again, or choose one firearm or fewer dates.",
      ),
  };
};

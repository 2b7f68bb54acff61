import { useExclusiveAction } from "../../hooks/use-exclusive-action";
import { useServices } from "../../hooks/use-services";
import { useTaskProgress } from "../../hooks/use-task-progress";
import type { ExportRequest } from "../../types/export";
import type { Progress, ProgressListener } from "../../types/progress";

const FAILURE_MESSAGE = "Couldn't export. Try again, or choose one firearm or fewer dates.";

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
  const { progress, trackTask } = useTaskProgress();

  const exportAndShare = async (request: ExportRequest, onProgress: ProgressListener) => {
    // Each step blocks the JavaScript thread, so its label must be drawn first.
    const showProgress = async (nextProgress: Progress): Promise<void> => {
      onProgress(nextProgress);
      await waitForFrame();
    };
    const file = await services.exports.createFile(request, showProgress);
    onProgress({ label: "Ready to share", ratio: 1 });
    await services.exports.shareFile(file);
    onShared();
  };

  return {
    progress,
    runExport: (request) =>
      runExclusively(
        () => trackTask((onProgress) => exportAndShare(request, onProgress)),
        FAILURE_MESSAGE,
      ),
  };
};

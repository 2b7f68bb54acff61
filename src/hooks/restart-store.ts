import { create } from "zustand";

import { dismissOverlay } from "./overlay-store";

export const useRestartStore = create(() => ({ restartCount: 0 }));

/** Starts the services again and returns to Home. */
export const restartApp = (): void => {
  dismissOverlay();
  useRestartStore.setState(({ restartCount }) => ({ restartCount: restartCount + 1 }));
};

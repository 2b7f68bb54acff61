import { create } from "zustand";

export const useRestartStore = create(() => ({ restartCount: 0 }));

/** Starts the services again and returns to Home. */
export const restartApp = (): void =>
  useRestartStore.setState(({ restartCount }) => ({ restartCount: restartCount + 1 }));

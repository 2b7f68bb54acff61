import { create } from "zustand";

/** `revision` grows whenever what is on screen may be out of date. */
export const useRevisionStore = create(() => ({ revision: 0 }));

export const invalidateQueries = (): void =>
  useRevisionStore.setState(({ revision }) => ({ revision: revision + 1 }));

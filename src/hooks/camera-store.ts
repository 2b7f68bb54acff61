import { create } from "zustand";

import type { PhotoFields } from "../types/records";

/** Connects the camera screen to the form that opened it. Route params cannot hold a callback. */
export const useCameraStore = create<{ onPhoto: (photo: PhotoFields) => void }>(() => ({
  onPhoto: () => undefined,
}));

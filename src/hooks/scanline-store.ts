import { useFocusEffect } from "@react-navigation/native";
import { create } from "zustand";

export const useScanlineStore = create(() => ({ suppressionCount: 0 }));

const addSuppression = (count: number): void =>
  useScanlineStore.setState(({ suppressionCount }) => ({
    suppressionCount: suppressionCount + count,
  }));

const suppressScanlines = (): (() => void) => {
  addSuppression(1);
  return () => addSuppression(-1);
};

/** Hides the scanlines while the calling component is on the focused screen. */
export const useScanlineSuppression = (): void => useFocusEffect(suppressScanlines);

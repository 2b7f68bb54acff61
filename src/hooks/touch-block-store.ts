import { create } from "zustand";

const DOUBLE_TAP_INTERVAL_MS = 350;

export const useTouchBlockStore = create(() => ({ blockCount: 0 }));

const addBlock = (count: number): void =>
  useTouchBlockStore.setState(({ blockCount }) => ({ blockCount: blockCount + count }));

/** Keeps the second half of a double tap from hitting the control that the first half revealed. */
export const blockTouchesBriefly = (): void => {
  addBlock(1);
  setTimeout(() => addBlock(-1), DOUBLE_TAP_INTERVAL_MS);
};

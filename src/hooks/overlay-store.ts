import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

import { blockTouchesBriefly } from "./touch-block-store";

type Overlay = { content: ReactNode; dismiss: () => void };

export const useOverlayStore = create<{ overlay: Overlay | null }>(() => ({ overlay: null }));

export const dismissOverlay = (): void => useOverlayStore.getState().overlay?.dismiss();

/** Shows a sheet or dialog. Resolves with its result, or with undefined when it is dismissed. */
export const openOverlay = <Result>(
  renderContent: (close: (result: Result) => void) => ReactNode,
): Promise<Result | undefined> => {
  dismissOverlay();
  Keyboard.dismiss();
  blockTouchesBriefly();
  return new Promise((resolve) => {
    const close = (result?: Result): void => {
      useOverlayStore.setState({ overlay: null });
      blockTouchesBriefly();
      resolve(result);
    };
    useOverlayStore.setState({
      overlay: { content: renderContent(close), dismiss: () => close() },
    });
  });
};

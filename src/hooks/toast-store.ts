import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export type ToastMessage = { text: string; kind: "success" | "error" };

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

export const showToast = (text: string, kind: ToastMessage["kind"] = "success"): void => {
  useToastStore.setState({ toast: { text, kind } });
  AccessibilityInfo.announceForAccessibility(text);
};

export const hideToast = (toast: ToastMessage): void =>
  useToastStore.setState((state) => (state.toast === toast ? { toast: null } : state));

/** For the start of an action, whose result an earlier attempt's error would be taken for. */
export const clearToast = (): void => useToastStore.setState({ toast: null });

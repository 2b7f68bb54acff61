import { useEffect, useEffectEvent } from "react";
import { AppState, type AppStateStatus } from "react-native";

export const useAppStateChange = (onChange: (state: AppStateStatus) => void): void => {
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
};

/** Runs `effect` on mount, and each time the app becomes active again. */
export const useForegroundEffect = (effect: () => void): void => {
  const runEffect = useEffectEvent(effect);
  useEffect(() => runEffect(), []);
  useAppStateChange((state) => {
    if (state === "active") {
      effect();
    }
  });
};

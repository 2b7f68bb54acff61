import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { useAppStateChange } from "../hooks/use-app-state-change";
import { useDeviceSetting } from "../hooks/use-device-setting";
import { useServices } from "../hooks/use-services";
import type { Timestamp } from "../types/records";

const LOCK_TIMEOUT_MS = 60_000;

type AppLock = {
  /** "covered" hides the log while the app is not active, without asking to unlock. */
  state: "open" | "covered" | "locked";
  unlockApp: () => Promise<void>;
};

export const useAppLock = (): AppLock => {
  const { authentication, clock } = useServices().adapters;
  const isEnabled = useDeviceSetting("isAppLockOn");
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);
  const backgroundedAtRef = useRef<Timestamp>(null);

  useAppStateChange((appState) => {
    setIsActive(appState === "active");
    // Face ID makes the app "inactive", so only "background" starts the timeout.
    if (appState === "background") {
      backgroundedAtRef.current ??= clock.now();
    } else if (appState === "active" && backgroundedAtRef.current !== null) {
      const elapsedMs = clock.now() - backgroundedAtRef.current;
      backgroundedAtRef.current = null;
      // A negative duration means that the clock was set back.
      if (isEnabled && (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0)) {
        setIsLocked(true);
      }
    }
  });

  // Removing the phone's passcode takes that passcode, so it must not lock the owner out.
  const verifyOwner = async (): Promise<boolean> =>
    !(await authentication.isAvailable()) || authentication.authenticate("Unlock your log");

  const unlockApp = (): Promise<void> =>
    verifyOwner().then((isOwner) => {
      if (isOwner) {
        // Android's passcode screen sends the app to the background.
        backgroundedAtRef.current = null;
        setIsLocked(false);
      }
    });
  const promptForUnlock = useEffectEvent(unlockApp);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      void promptForUnlock();
    }
  }, [isLocked]);

  const unlockedState = isEnabled && !isActive ? "covered" : "open";
  return { state: isLocked ? "locked" : unlockedState, unlockApp };
};

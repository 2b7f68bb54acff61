import type { ReactNode } from "react";
import { View } from "react-native";

import { LockScreen } from "../screens/lock/LockScreen";

import { useAppLock } from "./use-app-lock";

type Props = { children: ReactNode };

/** Hides `children` without unmounting them, so a half-filled form survives the lock. */
export const AppLockGate = ({ children }: Props) => {
  const { state, unlockApp } = useAppLock();
  const isOpen = state === "open";

  return (
    <>
      <View
        aria-hidden={!isOpen}
        collapsable={false}
        className={`flex-1 ${isOpen ? "opacity-100" : "opacity-0"}`}
      >
        {children}
      </View>
      {!isOpen && <LockScreen onUnlock={state === "locked" ? unlockApp : undefined} />}
    </>
  );
};

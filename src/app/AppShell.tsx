import { useEffect } from "react";

import { OverlayHost, Scanlines } from "../components";
import { useAppStateChange, useForegroundEffect } from "../hooks/use-app-state-change";
import { useServices } from "../hooks/use-services";

import { AppLockGate } from "./AppLockGate";
import { RootNavigator } from "./RootNavigator";
import { useQueryInvalidation } from "./use-query-invalidation";

export const AppShell = () => {
  const { entitlement, sync } = useServices();
  useQueryInvalidation();
  useForegroundEffect(() => void entitlement.refreshEntitlement());
  useEffect(() => sync.startScheduling(), [sync]);
  useForegroundEffect(() => void sync.requestSync());
  // Timers stop in the background, so a save just before it would wait for the next launch.
  useAppStateChange((state) => {
    if (state === "background") {
      void sync.syncPendingChanges();
    }
  });

  return (
    <>
      <AppLockGate>
        <OverlayHost>
          <RootNavigator />
        </OverlayHost>
      </AppLockGate>
      <Scanlines />
    </>
  );
};

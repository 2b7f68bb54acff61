import { useEffect } from "react";

import { OverlayHost, Scanlines } from "../components";
import { useForegroundEffect } from "../hooks/use-app-state-change";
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

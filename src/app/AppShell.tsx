import { OverlayHost, Scanlines } from "../components";
import { useForegroundEffect } from "../hooks/use-app-state-change";
import { useServices } from "../hooks/use-services";

import { AppLockGate } from "./AppLockGate";
import { RootNavigator } from "./RootNavigator";
import { useQueryInvalidation } from "./use-query-invalidation";

export const AppShell = () => {
  const { entitlement } = useServices();
  useQueryInvalidation();
  useForegroundEffect(() => void entitlement.refreshEntitlement());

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

import { OverlayHost, Scanlines } from "../components";

import { RootNavigator } from "./RootNavigator";
import { useQueryInvalidation } from "./use-query-invalidation";

export const AppShell = () => {
  useQueryInvalidation();

  return (
    <>
      <OverlayHost>
        <RootNavigator />
      </OverlayHost>
      <Scanlines />
    </>
  );
};

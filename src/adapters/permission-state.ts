import type { PermissionResponse } from "expo";

import type { PermissionState } from "../types/adapters";

// Android reports notifications as "denied" before the first request, so canAskAgain decides.
export const toPermissionState = ({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionState => {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
};

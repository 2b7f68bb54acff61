import type { PermissionAdapter, PermissionState } from "../../src/types/adapters";

export type FakePermission = PermissionAdapter & {
  setPermission: (state: PermissionState) => void;
};

/** Grants the first request, unless `setPermission` has decided already. */
export const createFakePermission = (): FakePermission => {
  let permission: PermissionState = "undetermined";
  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      if (permission === "undetermined") {
        permission = "granted";
      }
      return permission;
    },
    setPermission: (state) => {
      permission = state;
    },
  };
};

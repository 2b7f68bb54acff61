import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import type { AuthenticationAdapter } from "../types/adapters";

export const expoAuthentication: AuthenticationAdapter = {
  // isEnrolledAsync would ignore a phone that has only a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};

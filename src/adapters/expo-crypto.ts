import { getRandomValues, randomUUID } from "expo-crypto";

import type { CryptoAdapter } from "../types/adapters";

export const expoCrypto: CryptoAdapter = {
  createUuid: () => randomUUID(),
  // expo-crypto's getRandomBytes falls back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};

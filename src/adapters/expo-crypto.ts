import { randomUUID } from "expo-crypto";

import type { CryptoAdapter } from "../types/adapters";

export const expoCrypto: CryptoAdapter = {
  createUuid: () => randomUUID(),
};

import { randomUUID } from "node:crypto";

import type { CryptoAdapter } from "../../src/types/adapters";

export const nodeCrypto: CryptoAdapter = {
  createUuid: () => randomUUID(),
};

import { randomBytes, randomUUID } from "node:crypto";

import type { CryptoAdapter } from "../../src/types/adapters";

export const nodeCrypto: CryptoAdapter = {
  createUuid: () => randomUUID(),
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
};

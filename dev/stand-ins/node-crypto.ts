import { argon2Sync, createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";

import type { CryptoAdapter } from "../../src/types/crypto";

const ALGORITHM = "aes-256-gcm";
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export const nodeCrypto: CryptoAdapter = {
  createUuid: () => randomUUID(),

  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),

  deriveArgon2id: async ({ password, salt, memoryKib, passCount, laneCount, byteCount }) =>
    new Uint8Array(
      argon2Sync("argon2id", {
        message: password,
        nonce: salt,
        memory: memoryKib,
        passes: passCount,
        parallelism: laneCount,
        tagLength: byteCount,
      }),
    ),

  createCipher: async (key) => ({
    encrypt: async (plaintext, associatedData) => {
      const nonce = randomBytes(NONCE_LENGTH);
      const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(associatedData);
      return new Uint8Array(
        Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
      );
    },
    decrypt: async (sealed, associatedData) => {
      const decipher = createDecipheriv(ALGORITHM, key, sealed.subarray(0, NONCE_LENGTH), {
        authTagLength: TAG_LENGTH,
      })
        .setAAD(associatedData)
        .setAuthTag(sealed.subarray(-TAG_LENGTH));
      return new Uint8Array(
        Buffer.concat([
          decipher.update(sealed.subarray(NONCE_LENGTH, -TAG_LENGTH)),
          decipher.final(),
        ]),
      );
    },
  }),
};

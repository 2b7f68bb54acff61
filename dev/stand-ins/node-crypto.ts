import { argon2Sync, createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";

import type { CryptoAdapter } from "../../src/types/crypto";

const ALGORITHM = "aes-256-gcm";
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

const encryptBytes = (
  key: Uint8Array,
  plaintext: Uint8Array,
  associatedData: Uint8Array,
): Buffer => {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(associatedData);
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
};

const decryptBytes = (key: Uint8Array, sealed: Uint8Array, associatedData: Uint8Array): Buffer => {
  const nonce = sealed.subarray(0, NONCE_LENGTH);
  const ciphertext = sealed.subarray(NONCE_LENGTH, -TAG_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_LENGTH })
    .setAAD(associatedData)
    .setAuthTag(sealed.subarray(-TAG_LENGTH));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
};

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
    encrypt: async (plaintext, associatedData) =>
      new Uint8Array(encryptBytes(key, plaintext, associatedData)),
    encryptToBase64: async (plaintext, associatedData) =>
      encryptBytes(key, plaintext, associatedData).toString("base64"),
    decrypt: async (sealed, associatedData) => {
      const sealedBytes = typeof sealed === "string" ? Buffer.from(sealed, "base64") : sealed;
      return new Uint8Array(decryptBytes(key, sealedBytes, associatedData));
    },
  }),
};

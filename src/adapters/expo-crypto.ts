import { argon2idAsync } from "@noble/hashes/argon2.js";
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
  randomUUID,
} from "expo-crypto";

import type { CryptoAdapter } from "../types/crypto";

// Derivation takes seconds on Hermes. Yielding this often keeps the progress meter moving.
const YIELD_INTERVAL_MS = 100;

export const expoCrypto: CryptoAdapter = {
  createUuid: () => randomUUID(),

  // expo-crypto's getRandomBytes falls back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  deriveArgon2id: ({ password, salt, memoryKib, passCount, laneCount, byteCount, onProgress }) =>
    argon2idAsync(password, salt, {
      m: memoryKib,
      t: passCount,
      p: laneCount,
      dkLen: byteCount,
      asyncTick: YIELD_INTERVAL_MS,
      onProgress,
    }),

  createCipher: async (keyBytes) => {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      encrypt: async (plaintext, additionalData) =>
        (await aesEncryptAsync(plaintext, key, { additionalData })).combined(),
      encryptToBase64: async (plaintext, additionalData) =>
        (await aesEncryptAsync(plaintext, key, { additionalData })).combined("base64"),
      decrypt: async (sealed, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData }),
    };
  },
};

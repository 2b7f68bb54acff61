export type Argon2idRequest = {
  password: Uint8Array;
  salt: Uint8Array;
  memoryKib: number;
  passCount: number;
  laneCount: number;
  byteCount: number;
  onProgress?: (ratio: number) => void;
};

/** AES-256-GCM. Sealed bytes are a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
export type Cipher = {
  encrypt: (plaintext: Uint8Array, associatedData: Uint8Array) => Promise<Uint8Array>;
  /** Encoding natively is several times faster than in an interpreter. */
  encryptToBase64: (plaintext: Uint8Array, associatedData: Uint8Array) => Promise<string>;
  /** A string is base64. Rejects when authentication fails. */
  decrypt: (sealed: Uint8Array | string, associatedData: Uint8Array) => Promise<Uint8Array>;
};

export type CryptoAdapter = {
  createUuid: () => string;
  getRandomBytes: (byteCount: number) => Uint8Array;
  deriveArgon2id: (request: Argon2idRequest) => Promise<Uint8Array>;
  createCipher: (key: Uint8Array) => Promise<Cipher>;
};

import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";

import type { CryptoAdapter } from "../../types/crypto";
import type { ProgressListener } from "../../types/progress";
import { encodeUtf8 } from "../../utils/encoding";
import { UserFacingError } from "../../utils/errors";

// Fixed in the app: parameters read from a server or a file could be weakened.
export const ARGON2_PARAMETERS = {
  memoryKib: 19 * 1024,
  passCount: 2,
  laneCount: 1,
  byteCount: 32,
};

export const deriveKey = (
  crypto: CryptoAdapter,
  passphrase: string,
  salt: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Uint8Array> =>
  crypto.deriveArgon2id({
    ...ARGON2_PARAMETERS,
    password: encodeUtf8(passphrase.normalize("NFKC")),
    salt,
    onProgress: (ratio) => onProgress?.({ label: "Preparing your key", ratio }),
  });

export const deriveVaultId = (code: string): string =>
  bytesToHex(sha256(encodeUtf8(`rangetally-vault-id:${code}`))).slice(0, 32);

export const createPassphraseError = (): UserFacingError =>
  new UserFacingError("Decryption with the key derived from passphrase failed", {
    field: "passphrase",
    userMessage: "Passphrase incorrect",
  });

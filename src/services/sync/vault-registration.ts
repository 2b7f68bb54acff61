import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";

import type { Adapters } from "../../types/adapters";
import type { CryptoAdapter } from "../../types/crypto";
import type { ProgressListener } from "../../types/progress";
import type { DeviceCredentials } from "../../types/sync-api";
import { encodeUtf8 } from "../../utils/encoding";
import { encodeVaultCode, VAULT_CODE_LENGTH } from "../../utils/vault-code";
import type { JoinVaultInput } from "../../validation/passphrase-forms";

import { unwrapResult } from "./api-error";
import { createPassphraseError, deriveKey, deriveVaultId } from "./key-derivation";
import { decryptJoinToken, encryptJoinToken, type VaultCipher } from "./record-format";

const TOKEN_BYTE_COUNT = 32;

/** `key` and `deviceId` are hex. */
export type VaultSecrets = { code: string; key: string; deviceId: string };

export type OpenVault = VaultCipher & DeviceCredentials;

type Dependencies = Pick<Adapters, "crypto" | "syncApi">;

export const getCredentials = ({ code, deviceId }: VaultSecrets): DeviceCredentials => ({
  vaultId: deriveVaultId(code),
  deviceId,
});

export const openVault = async (
  crypto: CryptoAdapter,
  secrets: VaultSecrets,
): Promise<OpenVault> => ({
  ...getCredentials(secrets),
  cipher: await crypto.createCipher(hexToBytes(secrets.key)),
});

const createSecrets = async (
  crypto: CryptoAdapter,
  { code, passphrase }: JoinVaultInput,
  onProgress?: ProgressListener,
): Promise<VaultSecrets> => ({
  code,
  key: bytesToHex(await deriveKey(crypto, passphrase, encodeUtf8(code), onProgress)),
  deviceId: bytesToHex(crypto.getRandomBytes(TOKEN_BYTE_COUNT)),
});

export const registerNewVault = async (
  { crypto, syncApi }: Dependencies,
  passphrase: string,
  onProgress?: ProgressListener,
): Promise<VaultSecrets> => {
  const code = encodeVaultCode(crypto.getRandomBytes(VAULT_CODE_LENGTH));
  const secrets = await createSecrets(crypto, { code, passphrase }, onProgress);
  const joinToken = crypto.getRandomBytes(TOKEN_BYTE_COUNT);
  const encryptedJoinToken = await encryptJoinToken(await openVault(crypto, secrets), joinToken);

  unwrapResult(
    await syncApi.createVault({
      ...getCredentials(secrets),
      joinToken: bytesToHex(joinToken),
      encryptedJoinToken,
    }),
  );
  return secrets;
};

export const registerWithVault = async (
  { crypto, syncApi }: Dependencies,
  input: JoinVaultInput,
  onProgress?: ProgressListener,
): Promise<VaultSecrets> => {
  // This comes before the slow key derivation, so a mistyped code fails at once.
  const { encryptedJoinToken } = unwrapResult(
    await syncApi.getJoinToken(deriveVaultId(input.code)),
  );
  const secrets = await createSecrets(crypto, input, onProgress);
  const joinToken = await decryptJoinToken(await openVault(crypto, secrets), encryptedJoinToken);
  if (!joinToken) {
    throw createPassphraseError();
  }

  unwrapResult(
    await syncApi.joinVault({ ...getCredentials(secrets), joinToken: bytesToHex(joinToken) }),
  );
  return secrets;
};

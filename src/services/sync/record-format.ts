import type { Cipher } from "../../types/crypto";
import type { UploadedRecord } from "../../types/sync-api";
import { decodeJson, encodeJson, encodeUtf8 } from "../../utils/encoding";
import { UserFacingError } from "../../utils/errors";
import {
  type PortableRecord,
  portableRecordSchema,
  SCHEMA_VERSION,
} from "../../validation/record-schemas";

const FORMAT_VERSION = 1;

export class NewerFormatError extends UserFacingError {
  constructor(version: number) {
    super(`version=${version} is newer than this app supports`, {
      userMessage: "This was saved by a newer RangeTally. Update the app to read it.",
    });
  }
}

export type RecordEnvelope = { schemaVersion: number };

export const toEnvelope = (record: PortableRecord): RecordEnvelope => ({
  schemaVersion: SCHEMA_VERSION,
  ...record,
});

export const parseEnvelope = (envelope: RecordEnvelope): PortableRecord => {
  if (envelope.schemaVersion > SCHEMA_VERSION) {
    throw new NewerFormatError(envelope.schemaVersion);
  }
  return portableRecordSchema.parse(envelope);
};

export type VaultCipher = { vaultId: string; cipher: Cipher };

/** Binds a ciphertext to the fields that the server can see, so it can change none of them. */
const getAssociatedData = (
  vaultId: string,
  { recordId, updatedAt, deleted }: Omit<UploadedRecord, "ciphertext">,
): Uint8Array => encodeUtf8([FORMAT_VERSION, vaultId, recordId, updatedAt, deleted].join("|"));

export const encryptRecord = async (
  { vaultId, cipher }: VaultCipher,
  record: PortableRecord,
): Promise<UploadedRecord> => {
  const { id: recordId, updatedAt, deletedAt } = record.data;
  const header = { recordId, updatedAt, deleted: deletedAt !== null };
  const ciphertext = await cipher.encryptToBase64(
    encodeJson(toEnvelope(record)),
    getAssociatedData(vaultId, header),
  );
  return { ...header, ciphertext };
};

/** Resolves with null when the record fails authentication. */
export const decryptRecord = async (
  { vaultId, cipher }: VaultCipher,
  record: UploadedRecord,
): Promise<PortableRecord | null> => {
  const plaintext = await cipher
    .decrypt(record.ciphertext, getAssociatedData(vaultId, record))
    .catch(() => null);
  return plaintext && parseEnvelope(decodeJson(plaintext) as RecordEnvelope);
};

const getJoinTokenData = (vaultId: string): Uint8Array =>
  encodeUtf8([FORMAT_VERSION, vaultId, "joinToken"].join("|"));

export const encryptJoinToken = (
  { vaultId, cipher }: VaultCipher,
  joinToken: Uint8Array,
): Promise<string> => cipher.encryptToBase64(joinToken, getJoinTokenData(vaultId));

/** Resolves with null when the key is wrong. */
export const decryptJoinToken = (
  { vaultId, cipher }: VaultCipher,
  encryptedJoinToken: string,
): Promise<Uint8Array | null> =>
  cipher.decrypt(encryptedJoinToken, getJoinTokenData(vaultId)).catch(() => null);

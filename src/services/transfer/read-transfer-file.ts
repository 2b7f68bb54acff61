import type { ByteRange, FileAdapter, StoragePath } from "../../types/files";
import type { ProgressListener } from "../../types/progress";
import { decodeJson } from "../../utils/encoding";
import type { ServiceContext } from "../service-context";
import { createPassphraseError, deriveKey } from "../sync/key-derivation";

import {
  createFileError,
  decodeUint32,
  getEntryData,
  HEADER_LENGTH,
  isPresentPhoto,
  type Manifest,
  manifestSchema,
  MAX_ENTRY_LENGTH,
  parseHeader,
  UINT32_LENGTH,
} from "./file-format";

// An empty plaintext still takes a nonce and a tag.
const MIN_ENTRY_LENGTH = 28;

type FileLayout = { salt: Uint8Array; entryRanges: ByteRange[] };

export type UnlockedFile = {
  manifest: Manifest;
  readEntry: (entryIndex: number) => Promise<Uint8Array>;
};

/** Checks all that needs no passphrase, and reads only the entries' lengths. */
export const inspectTransferFile = async (
  files: FileAdapter,
  path: StoragePath,
): Promise<FileLayout> => {
  const fileSize = (await files.getFileSize(path)) ?? 0;
  const salt = parseHeader(await files.readFile(path, { offset: 0, length: HEADER_LENGTH }));

  const entryRanges: ByteRange[] = [];
  let offset = HEADER_LENGTH;
  while (offset + UINT32_LENGTH <= fileSize) {
    const length = decodeUint32(await files.readFile(path, { offset, length: UINT32_LENGTH }));
    if (length < MIN_ENTRY_LENGTH || length > MAX_ENTRY_LENGTH) {
      throw createFileError(length < MIN_ENTRY_LENGTH ? "damaged" : "oversized");
    }
    entryRanges.push({ offset: offset + UINT32_LENGTH, length });
    offset += UINT32_LENGTH + length;
  }
  if (offset !== fileSize || entryRanges.length === 0) {
    throw createFileError("truncated");
  }
  return { salt, entryRanges };
};

export const unlockTransferFile = async (
  { crypto, files }: ServiceContext,
  path: StoragePath,
  passphrase: string,
  onProgress?: ProgressListener,
): Promise<UnlockedFile> => {
  const { salt, entryRanges } = await inspectTransferFile(files, path);
  const cipher = await crypto.createCipher(await deriveKey(crypto, passphrase, salt, onProgress));

  const readEntry = async (entryIndex: number): Promise<Uint8Array> => {
    const sealed = await files.readFile(path, entryRanges[entryIndex]);
    return cipher.decrypt(sealed, getEntryData(salt, entryIndex)).catch(() => {
      throw entryIndex === 0 ? createPassphraseError() : createFileError("damaged");
    });
  };

  const manifest = manifestSchema.parse(decodeJson(await readEntry(0)));
  if (
    entryRanges.length <
    1 + manifest.batchCount + manifest.photos.filter(isPresentPhoto).length
  ) {
    throw createFileError("truncated");
  }
  return { manifest, readEntry };
};

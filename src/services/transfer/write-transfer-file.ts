import { concatBytes } from "@noble/hashes/utils.js";

import { listRecordVersions, readPortableRecords } from "../../database/portable/portable-records";
import { listTransferablePhotos } from "../../database/tables/photos";
import type { FileAdapter, StoragePath } from "../../types/files";
import type { ProgressListener } from "../../types/progress";
import type { Photo } from "../../types/records";
import { splitIntoChunks } from "../../utils/collections";
import { encodeJson } from "../../utils/encoding";
import { getUsage } from "../pro/limit-service";
import type { ServiceContext } from "../service-context";
import { deriveKey } from "../sync/key-derivation";
import { toEnvelope } from "../sync/record-format";

import {
  createFileError,
  encodeHeader,
  encodeUint32,
  getEntryData,
  isPresentPhoto,
  manifestSchema,
  MAX_ENTRY_LENGTH,
  SALT_LENGTH,
} from "./file-format";

const BATCH_RECORD_COUNT = 200;

const excludeMissingFiles = async (files: FileAdapter, photos: Photo[]): Promise<Photo[]> => {
  const sizes = await Promise.all(photos.map((photo) => files.getFileSize(photo.localPath)));
  return photos.filter((photo, index) => !isPresentPhoto(photo) || sizes[index] !== null);
};

/** Resolves with the number of photos that were left out because their file is missing. */
export const writeTransferFile = async (
  { database, clock, crypto, files }: ServiceContext,
  path: StoragePath,
  passphrase: string,
  onProgress?: ProgressListener,
): Promise<number> => {
  const salt = crypto.getRandomBytes(SALT_LENGTH);
  const cipher = await crypto.createCipher(await deriveKey(crypto, passphrase, salt, onProgress));

  const snapshot = await database.read(async (sql) => ({
    records: await readPortableRecords(sql, await listRecordVersions(sql)),
    photos: await listTransferablePhotos(sql),
    counts: await getUsage(sql),
  }));
  const photos = await excludeMissingFiles(files, snapshot.photos);
  const batches = splitIntoChunks(snapshot.records, BATCH_RECORD_COUNT);
  const manifest = manifestSchema.parse({
    savedAt: clock.now(),
    counts: snapshot.counts,
    batchCount: batches.length,
    photos,
  });

  // Each entry is loaded only for its turn, so memory holds one photo at a time.
  const entryLoaders = [
    () => encodeJson(manifest),
    ...batches.map((batch) => () => encodeJson(batch.map(toEnvelope))),
    ...photos.filter(isPresentPhoto).map((photo) => () => files.readFile(photo.localPath)),
  ];
  await files.writeFile(path, encodeHeader(salt));
  for (const [entryIndex, loadEntry] of entryLoaders.entries()) {
    onProgress?.({ label: "Encrypting", ratio: entryIndex / entryLoaders.length });
    const sealed = await cipher.encrypt(await loadEntry(), getEntryData(salt, entryIndex));
    if (sealed.length > MAX_ENTRY_LENGTH) {
      throw createFileError("oversized");
    }
    await files.appendToFile(path, concatBytes(encodeUint32(sealed.length), sealed));
  }
  return snapshot.photos.length - photos.length;
};

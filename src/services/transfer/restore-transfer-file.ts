import { listAllPhotos, mergePhoto } from "../../database/tables/photos";
import { getPhotoPath } from "../../domain/photo";
import type { ProgressListener } from "../../types/progress";
import { decodeJson } from "../../utils/encoding";
import type { PortableRecord } from "../../validation/record-schemas";
import { deleteUnusedPhotoFiles } from "../photos/photo-files";
import type { ServiceContext } from "../service-context";
import { mergeRecords } from "../sync/merge-records";
import { parseEnvelope, type RecordEnvelope } from "../sync/record-format";

import { isPresentPhoto } from "./file-format";
import type { UnlockedFile } from "./read-transfer-file";

const readRecords = async (
  { manifest, readEntry }: UnlockedFile,
  onProgress?: ProgressListener,
): Promise<PortableRecord[]> => {
  const records: PortableRecord[] = [];
  for (let batchIndex = 0; batchIndex < manifest.batchCount; batchIndex += 1) {
    onProgress?.({ label: "Reading records", ratio: batchIndex / manifest.batchCount });
    const envelopes = decodeJson(await readEntry(1 + batchIndex)) as RecordEnvelope[];
    records.push(...envelopes.map(parseEnvelope));
  }
  return records;
};

/** All or nothing: photos go to new files first, and one transaction then makes everything count. */
export const restoreTransferFile = async (
  context: ServiceContext,
  file: UnlockedFile,
  onProgress?: ProgressListener,
): Promise<void> => {
  const { database, crypto, files, limits } = context;
  const records = await readRecords(file, onProgress);
  const localPhotos = await database.read(listAllPhotos);
  const localPaths = new Map(localPhotos.map((photo) => [photo.id, photo.localPath]));
  const photos = file.manifest.photos.map((photo) => ({
    ...photo,
    localPath: localPaths.get(photo.id) ?? getPhotoPath(crypto.createUuid()),
  }));
  const presentPhotos = photos.filter(isPresentPhoto);

  try {
    for (const [photoIndex, { localPath }] of presentPhotos.entries()) {
      onProgress?.({ label: "Copying photos", ratio: photoIndex / presentPhotos.length });
      // This also replaces the missing file of a known photo.
      if ((await files.getFileSize(localPath)) === null) {
        await files.writeFile(
          localPath,
          await file.readEntry(1 + file.manifest.batchCount + photoIndex),
        );
      }
    }

    onProgress?.({ label: "Merging", ratio: 1 });
    const isLogEmpty = Object.values(await limits.loadUsage()).every((count) => count === 0);
    const write = isLogEmpty ? database.write : limits.writeWithinLimits;
    await write(async (sql) => {
      for (const photo of photos) {
        await mergePhoto(sql, photo);
      }
      await mergeRecords(sql, records, "file");
    });
  } finally {
    await deleteUnusedPhotoFiles(
      context,
      [...localPhotos, ...presentPhotos].map((photo) => photo.localPath),
    );
  }
};

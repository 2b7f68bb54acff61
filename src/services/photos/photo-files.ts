import type { RecordWrite } from "../../database/record-writes";
import {
  listPhotoPaths,
  markPhotosDeleted,
  mergePhoto,
  type PhotoOwner,
} from "../../database/tables/photos";
import type { SqlExecutor } from "../../types/adapters";
import type { StoragePath } from "../../types/files";
import type { PhotoFields } from "../../types/records";
import type { ServiceContext } from "../service-context";

/** Makes `photos` the photos of the written record. Resolves with the paths of those it removes. */
export const writePhotos = async (
  sql: SqlExecutor,
  ownerColumn: keyof PhotoOwner,
  { id, now }: RecordWrite,
  photos: PhotoFields[],
): Promise<StoragePath[]> => {
  for (const photo of photos) {
    await mergePhoto(sql, {
      ...photo,
      deletedAt: null,
      sessionId: null,
      firearmId: null,
      [ownerColumn]: id,
    });
  }
  return markPhotosDeleted(sql, id, now, photos);
};

/** Deletes those of `paths` that no saved photo uses. Never rejects: each start tries again. */
export const deleteUnusedPhotoFiles = async (
  { database, files }: Pick<ServiceContext, "database" | "files">,
  paths: StoragePath[],
): Promise<void> => {
  if (paths.length === 0) {
    return;
  }
  try {
    const usedPaths = new Set(await database.read(listPhotoPaths));
    for (const path of paths.filter((candidate) => !usedPaths.has(candidate))) {
      await files.deleteFile(path);
    }
  } catch {
    // The records are committed, so a leftover file must not look like a failed save.
  }
};

import type { SqlExecutor } from "../../types/adapters";
import type { StoragePath } from "../../types/files";
import type { Photo, PhotoFields, Timestamp } from "../../types/records";
import { buildInsert, selectColumn, toParameters } from "../statements";

export type PhotoOwner = Pick<Photo, "sessionId" | "firearmId">;

const OWNED_PHOTOS = "(sessionId = $ownerId OR firearmId = $ownerId) AND deletedAt IS NULL";

/** `ownerId` is a session's or a firearm's id. */
export const listOwnedPhotos = (sql: SqlExecutor, ownerId: string): Promise<PhotoFields[]> =>
  sql.selectRows(
    `SELECT id, localPath, width, height, takenAt FROM photos WHERE ${OWNED_PHOTOS} ORDER BY takenAt`,
    { $ownerId: ownerId },
  );

export const listPhotoPaths = (sql: SqlExecutor): Promise<StoragePath[]> =>
  selectColumn(sql, "SELECT localPath FROM photos WHERE deletedAt IS NULL");

/** Does nothing when the photo is known already, removed or not. */
export const insertPhoto = (sql: SqlExecutor, photo: PhotoFields & PhotoOwner): Promise<void> =>
  sql.execute(`${buildInsert("photos", photo)} ON CONFLICT (id) DO NOTHING`, toParameters(photo));

/** Resolves with the paths of the removed photos, whose files can go after the commit. */
export const markPhotosDeleted = (
  sql: SqlExecutor,
  ownerId: string,
  now: Timestamp,
  keptPhotos: PhotoFields[] = [],
): Promise<StoragePath[]> =>
  selectColumn(
    sql,
    `UPDATE photos SET deletedAt = $now
     WHERE ${OWNED_PHOTOS} AND id NOT IN (SELECT value FROM json_each($keptIds))
     RETURNING localPath`,
    { $ownerId: ownerId, $now: now, $keptIds: JSON.stringify(keptPhotos.map(({ id }) => id)) },
  );

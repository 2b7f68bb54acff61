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

/** Includes removed photos. */
export const listAllPhotos = (sql: SqlExecutor): Promise<Photo[]> =>
  sql.selectRows("SELECT * FROM photos");

/** Inserts an unknown photo. A known one can become removed, but never present again. */
export const mergePhoto = (sql: SqlExecutor, photo: Photo): Promise<void> =>
  sql.execute(
    `${buildInsert("photos", photo)}
     ON CONFLICT (id) DO UPDATE SET deletedAt = coalesce(deletedAt, excluded.deletedAt)`,
    toParameters(photo),
  );

const OWNER_DELETED_AT = `coalesce(
  (SELECT deletedAt FROM sessions WHERE id = photos.sessionId),
  (SELECT deletedAt FROM firearms WHERE id = photos.firearmId))`;

/**
 * Includes removed photos, but not those of a deleted owner: the owner's tombstone removes them
 * elsewhere, and only where it wins the merge.
 */
export const listTransferablePhotos = (sql: SqlExecutor): Promise<Photo[]> =>
  sql.selectRows(`SELECT * FROM photos WHERE ${OWNER_DELETED_AT} IS NULL`);

/** Removes the photos of deleted sessions and firearms, and resolves with their paths. */
export const markOrphanedPhotosDeleted = (sql: SqlExecutor): Promise<StoragePath[]> =>
  selectColumn(
    sql,
    `UPDATE photos SET deletedAt = ${OWNER_DELETED_AT}
     WHERE deletedAt IS NULL AND ${OWNER_DELETED_AT} IS NOT NULL
     RETURNING localPath`,
  );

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

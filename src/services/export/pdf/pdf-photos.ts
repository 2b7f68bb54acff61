import { getFirearmName } from "../../../domain/firearm";
import { fitPhotoSize } from "../../../domain/photo";
import type { StoragePath } from "../../../types/files";
import { UserFacingError } from "../../../utils/errors";
import type { ServiceContext } from "../../service-context";
import type { ExportData } from "../export-data";

/** iOS prints a local image only from a data URI. */
export type EncodedPhoto = { firearmId: string; dataUri: string };

type PhotoAdapters = Pick<ServiceContext, "crypto" | "files" | "images">;

const MAX_PHOTO_COUNT = 300;
const MAX_LONG_EDGE = 900;
const FULL_SIZE_PHOTO_COUNT = 40;

/** The whole report is one string in memory, so many photos share a fixed number of pixels. */
export const getPhotoLongEdge = (photoCount: number): number =>
  Math.round(MAX_LONG_EDGE * Math.min(1, Math.sqrt(FULL_SIZE_PHOTO_COUNT / photoCount)));

const encodePhoto = async (
  { crypto, files, images }: PhotoAdapters,
  sourcePath: StoragePath,
  longEdge: number,
): Promise<string> => {
  const { uri } = await images.reencodeImage(files.getUri(sourcePath), (size) =>
    fitPhotoSize(size, longEdge),
  );
  const resizedPath: StoragePath = `temporary/${crypto.createUuid()}.jpg`;
  await files.moveIntoStorage(uri, resizedPath);
  const base64 = await files.readBase64(resizedPath);
  await files.deleteFile(resizedPath);
  return `data:image/jpeg;base64,${base64}`;
};

/** Decodes one photo at a time, and awaits `onPhotoStart` before each. */
export const encodePhotos = async (
  adapters: PhotoAdapters,
  { firearms, photos }: ExportData,
  onPhotoStart: (photoIndex: number) => Promise<void>,
): Promise<EncodedPhoto[]> => {
  if (photos.length > MAX_PHOTO_COUNT) {
    throw new UserFacingError(`photoCount=${photos.length} exceeds limit=${MAX_PHOTO_COUNT}`, {
      userMessage: `A report holds up to ${MAX_PHOTO_COUNT} photos. Export one firearm at a time, or leave photos out.`,
    });
  }
  const longEdge = getPhotoLongEdge(photos.length);
  const encodedPhotos: EncodedPhoto[] = [];
  for (const firearm of firearms) {
    for (const { localPath } of photos.filter(({ firearmId }) => firearmId === firearm.id)) {
      await onPhotoStart(encodedPhotos.length);
      if ((await adapters.files.getFileSize(localPath)) === null) {
        throw new UserFacingError(`localPath=${localPath} does not exist`, {
          userMessage: `A photo of ${getFirearmName(firearm)} is missing from this phone. Remove it, or leave photos out.`,
        });
      }
      const dataUri = await encodePhoto(adapters, localPath, longEdge);
      encodedPhotos.push({ firearmId: firearm.id, dataUri });
    }
  }
  return encodedPhotos;
};

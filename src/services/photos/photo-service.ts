import { fitPhotoSize, getPhotoPath } from "../../domain/photo";
import type { PhotoFields } from "../../types/records";
import type { ServiceContext } from "../service-context";

import { deleteUnusedPhotoFiles } from "./photo-files";

export const createPhotoService = (context: ServiceContext) => {
  const { clock, crypto, files, images } = context;

  return {
    /** Stores the file. The photo becomes a record when the form that holds it is saved. */
    createDraftPhoto: async (sourceUri: string): Promise<PhotoFields> => {
      const { uri, width, height } = await images.reencodeImage(sourceUri, (size) =>
        fitPhotoSize(size),
      );
      const id = crypto.createUuid();
      const localPath = getPhotoPath(id);
      await files.moveIntoStorage(uri, localPath);
      return { id, localPath, width, height, takenAt: clock.now() };
    },

    /** Keeps the files of the `photos` that were saved in the meantime. */
    discardDraftPhotos: (photos: PhotoFields[]): Promise<void> =>
      deleteUnusedPhotoFiles(
        context,
        photos.map((photo) => photo.localPath),
      ),

    /** Removes earlier exports and what a killed process left. No form may be open. */
    deleteLeftoverFiles: async (): Promise<void> => {
      await files.clearTemporaryFiles();
      await deleteUnusedPhotoFiles(context, await files.listFiles("photos"));
    },
  };
};

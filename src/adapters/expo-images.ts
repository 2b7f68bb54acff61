import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { ImageAdapter } from "../types/files";

const JPEG_QUALITY = 0.8;

export const expoImages: ImageAdapter = {
  reencodeImage: async (sourceUri, getTargetSize) => {
    const context = ImageManipulator.manipulate(sourceUri);
    // A decoded photo takes tens of megabytes, too much to leave to the garbage collector.
    const nativeObjects: { release: () => void }[] = [context];
    try {
      // The decoded size already reflects the EXIF orientation.
      const source = await context.renderAsync();
      nativeObjects.push(source);
      const resized = await context.resize(getTargetSize(source)).renderAsync();
      nativeObjects.push(resized);
      return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};

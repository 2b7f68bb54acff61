import type { ImageSize, StoragePath } from "../types/files";

const MAX_LONG_EDGE = 2048;

/** Keeps the proportions and never enlarges. */
export const fitPhotoSize = (
  { width, height }: ImageSize,
  maxLongEdge = MAX_LONG_EDGE,
): ImageSize => {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
};

export const getPhotoPath = (fileId: string): StoragePath => `photos/${fileId}.jpg`;

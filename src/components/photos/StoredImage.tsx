import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { useScanlineSuppression } from "../../hooks/scanline-store";
import { useServices } from "../../hooks/use-services";
import type { PhotoFields } from "../../types/records";

type Props = {
  photo: PhotoFields;
  contentFit: "cover" | "contain";
  /** Shown when the file is missing or unreadable. */
  fallback: ReactNode;
};

/** Fills its parent. */
export const StoredImage = ({ photo, contentFit, fallback }: Props) => {
  const { files } = useServices().adapters;
  const [hasFailed, setHasFailed] = useState(false);
  useScanlineSuppression();

  if (hasFailed) {
    return fallback;
  }
  return (
    <Image
      source={{ uri: files.getUri(photo.localPath) }}
      contentFit={contentFit}
      // A disk cache would keep a copy after the photo is deleted.
      cachePolicy="memory"
      pointerEvents="none"
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
};

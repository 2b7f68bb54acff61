import { useState } from "react";

import { AppText, IconButton, StackScreen } from "../../components";
import type { StackProps } from "../../types/navigation";
import { formatDate } from "../../utils/format-date";
import { joinDetails } from "../../utils/format-text";

import { ZoomablePhoto } from "./ZoomablePhoto";

export const PhotoViewerScreen = ({ route }: StackProps<"PhotoViewer">) => {
  const { photos, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const hasSeveral = photos.length > 1;
  const moveBy = (offset: number) => setIndex((index + offset + photos.length) % photos.length);

  return (
    photo && (
      <StackScreen
        title={`Photo ${index + 1} of ${photos.length}`}
        actions={
          <>
            {hasSeveral && (
              <IconButton
                icon="back"
                color="primary"
                label="Previous photo"
                onPress={() => moveBy(-1)}
              />
            )}
            <AppText variant="meta" color="muted" className="flex-1 text-center">
              {joinDetails(formatDate(photo.takenAt), formatDate(photo.takenAt, "time"))}
            </AppText>
            {hasSeveral && (
              <IconButton
                icon="forward"
                color="primary"
                label="Next photo"
                onPress={() => moveBy(1)}
              />
            )}
          </>
        }
      >
        <ZoomablePhoto key={photo.id} photo={photo} onSwipe={moveBy} />
      </StackScreen>
    )
  );
};

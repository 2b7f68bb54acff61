import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { CenteredMessage, StoredImage } from "../../components";
import type { PhotoFields } from "../../types/records";

import { useZoomGestures } from "./use-zoom-gestures";

const MISSING_PHOTO = (
  <CenteredMessage
    icon="warning"
    iconColor="warning"
    title="This photo's file is missing"
    message="The rest of the record is intact. Edit the record to remove the photo."
  />
);

type Props = { photo: PhotoFields; onSwipe: (offset: number) => void };

export const ZoomablePhoto = ({ photo, onSwipe }: Props) => {
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const { gesture, animatedStyle } = useZoomGestures(photo, viewportSize, onSwipe);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="photo-viewport"
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <StoredImage photo={photo} contentFit="contain" fallback={MISSING_PHOTO} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

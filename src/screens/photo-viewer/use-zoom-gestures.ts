import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { ImageSize } from "../../types/files";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;
const MAX_TAP_DISTANCE = 20;

/** Pinch and double tap zoom. A drag pans a zoomed photo, and otherwise swipes to the next. */
export const useZoomGestures = (
  photoSize: ImageSize,
  { width, height }: ImageSize,
  onSwipe: (offset: number) => void,
) => {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const fitScale = Math.min(width / photoSize.width, height / photoSize.height);
  const fittedWidth = photoSize.width * fitScale;
  const fittedHeight = photoSize.height * fitScale;

  /** Animates to the nearest position at which the photo still covers as much as it can. */
  const settleAt = (nextScale: number, x: number, y: number) => {
    "worklet";
    const maxX = Math.max(0, (fittedWidth * nextScale - width) / 2);
    const maxY = Math.max(0, (fittedHeight * nextScale - height) / 2);
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming(clamp(x, -maxX, maxX)));
    offsetY.set(withTiming(clamp(y, -maxY, maxY)));
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      // Keeps the point between the fingers where it is.
      const growth = nextScale / scale.get() - 1;
      offsetX.set(offsetX.get() + (offsetX.get() + width / 2 - focalX) * growth);
      offsetY.set(offsetY.get() + (offsetY.get() + height / 2 - focalY) * growth);
      scale.set(nextScale);
    },
    onDeactivate: () => {
      settleAt(scale.get(), offsetX.get(), offsetY.get());
    },
  });

  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(scale.get() > 1 ? offsetY.get() + changeY : 0);
    },
    onDeactivate: ({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
      settleAt(scale.get(), offsetX.get(), offsetY.get());
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      settleAt(nextScale, (width / 2 - x) * (nextScale - 1), (height / 2 - y) * (nextScale - 1));
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    animatedStyle: useAnimatedStyle(() => ({
      transform: [
        { translateX: offsetX.get() },
        { translateY: offsetY.get() },
        { scale: scale.get() },
      ],
    })),
  };
};

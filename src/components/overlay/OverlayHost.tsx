import type { ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { dismissOverlay, useOverlayStore } from "../../hooks/overlay-store";
import { useTouchBlockStore } from "../../hooks/touch-block-store";
import { useAndroidBack } from "../../hooks/use-android-back";
import { TRANSITION_MS } from "../../theme/tokens";

type Props = { children: ReactNode };

const OverlayLayer = ({ children }: Props) => {
  const insets = useSafeAreaInsets();
  useAndroidBack(dismissOverlay);

  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_MS.short)}
      onAccessibilityEscape={dismissOverlay}
      style={StyleSheet.absoluteFill}
    >
      {/* The offset lets the keyboard cover the bottom inset that sheets and dialogs reserve. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        className="flex-1"
      >
        <View className="flex-1" style={{ paddingTop: insets.top + 8 }}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={dismissOverlay}
            className="absolute inset-0 bg-background/80"
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
};

const TouchBlocker = () =>
  useTouchBlockStore((state) => state.blockCount > 0) && (
    <View collapsable={false} className="absolute inset-0" />
  );

/**
 * Draws the open sheet or dialog over `children`. It uses no native modal: iOS drops one that is
 * presented while another is closing, and nothing in the app could cover one.
 */
export const OverlayHost = ({ children }: Props) => {
  const overlay = useOverlayStore((state) => state.overlay);

  return (
    <View className="flex-1">
      <View aria-hidden={overlay !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {overlay && <OverlayLayer>{overlay.content}</OverlayLayer>}
      <TouchBlocker />
    </View>
  );
};

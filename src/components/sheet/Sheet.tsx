import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { dismissOverlay } from "../../hooks/overlay-store";
import { TRANSITION_MS } from "../../theme/tokens";
import { IconButton } from "../button/IconButton";
import { OverlayTitle } from "../overlay/OverlayTitle";

type Props = {
  title: string;
  /** Keeps the sheet from resizing while its content is filtered. */
  isFullHeight?: boolean;
  children: ReactNode;
};

export const Sheet = ({ title, isFullHeight = false, children }: Props) => {
  const insets = useSafeAreaInsets();

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_MS.short)}
      style={{ marginTop: "auto", flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="shrink grow border-t-2 border-primary bg-surface"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="min-h-14 flex-row items-center pl-4 pr-1">
          <OverlayTitle title={title} color="primary" className="flex-1 uppercase" />
          <IconButton icon="close" label="Close" onPress={dismissOverlay} />
        </View>
        {children}
      </View>
    </Animated.View>
  );
};

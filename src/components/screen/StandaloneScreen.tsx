import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PAGE_SCROLL_PROPS } from "./page-scroll-props";

type Props = { children: ReactNode; actions?: ReactNode };

/** An opaque screen outside the navigator. It covers whatever was rendered before it. */
export const StandaloneScreen = ({ children, actions }: Props) => {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="absolute inset-0 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView {...PAGE_SCROLL_PROPS}>{children}</ScrollView>
      <View className="min-h-[68px] gap-2.5 px-4 py-2.5">{actions}</View>
    </View>
  );
};

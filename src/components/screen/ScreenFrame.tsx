import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ButtonRow } from "../button/ButtonRow";
import { Toast } from "../toast/Toast";

type Props = {
  header: ReactNode;
  children: ReactNode;
  actions?: ReactNode;
  /** The tab bar then provides the bottom inset and the rule. */
  isAboveTabBar?: boolean;
};

export const ScreenFrame = ({ header, children, actions, isAboveTabBar = false }: Props) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }}
    >
      {header}
      {/* Android draws edge to edge and does not resize for the keyboard, so both need padding. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="flex-1">
          {children}
          {isFocused && <Toast />}
        </View>
        {actions && (
          <View className={`px-4 py-2.5 ${isAboveTabBar ? "" : "border-t-2 border-divider"}`}>
            <ButtonRow>{actions}</ButtonRow>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

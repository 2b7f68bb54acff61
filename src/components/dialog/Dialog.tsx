import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../app-text/AppText";
import { ButtonRow } from "../button/ButtonRow";
import { FormScrollView } from "../form/FormScrollView";
import { OverlayTitle } from "../overlay/OverlayTitle";
import { Panel } from "../panel/Panel";

type Props = { title: string; message?: string; actions: ReactNode; children?: ReactNode };

export const Dialog = ({ title, message, actions, children }: Props) => {
  const insets = useSafeAreaInsets();

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      className="mx-4 my-auto shrink"
      style={{ paddingBottom: insets.bottom + 8 }}
    >
      <Panel className="shrink gap-4">
        <FormScrollView style={{ flexGrow: 0 }} contentContainerStyle={{ padding: 0 }}>
          <View className="gap-2.5">
            <OverlayTitle title={title} />
            {message !== undefined && <AppText color="muted">{message}</AppText>}
          </View>
          {children}
        </FormScrollView>
        <ButtonRow>{actions}</ButtonRow>
      </Panel>
    </View>
  );
};

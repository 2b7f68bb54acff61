import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "../app-text/AppText";
import { ButtonRow } from "../button/ButtonRow";
import { OverlayTitle } from "../overlay/OverlayTitle";
import { Panel } from "../panel/Panel";

type Props = { title: string; message?: string; actions: ReactNode; children?: ReactNode };

export const Dialog = ({ title, message, actions, children }: Props) => (
  <View role="alertdialog" aria-modal aria-label={title} className="mx-4 my-auto shrink pb-6">
    <Panel className="shrink gap-4">
      <ScrollView
        className="grow-0"
        contentContainerClassName="gap-2.5"
        keyboardShouldPersistTaps="handled"
      >
        <OverlayTitle title={title} />
        {message !== undefined && <AppText color="muted">{message}</AppText>}
        {children}
      </ScrollView>
      <ButtonRow>{actions}</ButtonRow>
    </Panel>
  </View>
);

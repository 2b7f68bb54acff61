import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../app-text/AppText";
import { Artwork } from "../artwork/Artwork";
import type { ArtworkName } from "../artwork/drawings";
import { Panel } from "../panel/Panel";

type Props = { artwork: ArtworkName; title: string; message: string; children?: ReactNode };

/** An empty state: what is missing, why it matters, and the next action as `children`. */
export const PromptPanel = ({ artwork, title, message, children }: Props) => (
  <Panel hasGrid className="gap-3">
    <View className="items-center py-1">
      <Artwork name={artwork} width={190} height={artwork === "rifleCartridge" ? 56 : 116} />
    </View>
    <View className="gap-1">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="muted">{message}</AppText>
    </View>
    {children}
  </Panel>
);

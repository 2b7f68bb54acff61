import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText, Meter } from "../../components";

type Props = {
  name: string;
  value: string;
  detail?: string;
  ratio: number;
  isHighlighted?: boolean;
  artwork?: ReactNode;
};

/** One part of a total, over a meter. */
export const ShareRow = ({ name, value, detail, ratio, isHighlighted = false, artwork }: Props) => (
  <View
    accessible
    aria-label={detail ? `${name}: ${value}, ${detail}` : `${name}: ${value}`}
    className="flex-row items-center gap-3 py-1.5"
  >
    {artwork}
    <View className="flex-1 gap-1">
      <View className="flex-row items-end gap-2">
        <AppText variant="section" numberOfLines={2} className="min-w-0 flex-1">
          {name}
        </AppText>
        {detail !== undefined && (
          <AppText variant="meta" color="muted" maxFontSizeMultiplier={1.3} className="pb-0.5">
            {detail}
          </AppText>
        )}
        <AppText variant="section" color="primary" maxFontSizeMultiplier={1.3}>
          {value}
        </AppText>
      </View>
      <Meter ratio={ratio} height={8} color={isHighlighted ? "primary" : "chart"} />
    </View>
  </View>
);

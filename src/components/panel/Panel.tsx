import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle } from "react-native-svg";

import { COLORS } from "../../theme/tokens";
import { TiledPattern } from "../tiled-pattern/TiledPattern";

type Props = { children: ReactNode; hasGrid?: boolean; className?: string };

/** Holds a screen's headline, between corner brackets. */
export const Panel = ({ children, hasGrid = false, className = "" }: Props) => (
  <View className={`border border-divider bg-surface p-4 ${className}`}>
    {hasGrid && (
      <TiledPattern tileWidth={12} tileHeight={12}>
        <Circle cx={6} cy={6} r={0.8} fill={COLORS.divider} />
      </TiledPattern>
    )}
    <View className="absolute -left-px -top-px h-3.5 w-3.5 border-l-2 border-t-2 border-primary" />
    <View className="absolute -bottom-px -right-px h-3.5 w-3.5 border-b-2 border-r-2 border-primary" />
    {children}
  </View>
);

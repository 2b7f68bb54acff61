import { Rect } from "react-native-svg";

import { useScanlineStore } from "../../hooks/scanline-store";
import { useDeviceSetting } from "../../hooks/use-device-setting";
import { COLORS } from "../../theme/tokens";
import { TiledPattern } from "../tiled-pattern/TiledPattern";

const TILE_WIDTH = 256;

export const Scanlines = () => {
  const isEnabled = useDeviceSetting("areScanlinesOn");
  const isSuppressed = useScanlineStore((state) => state.suppressionCount > 0);

  return (
    isEnabled &&
    !isSuppressed && (
      <TiledPattern tileWidth={TILE_WIDTH} tileHeight={3}>
        <Rect width={TILE_WIDTH} height={1} fill={COLORS.background} fillOpacity={0.06} />
      </TiledPattern>
    )
  );
};

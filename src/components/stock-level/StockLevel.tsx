import type { ColorName } from "../../theme/tokens";
import type { AmmoLotWithStock } from "../../types/views";
import { formatCount } from "../../utils/format-number";
import { Badge } from "../badge/Badge";
import { Meter } from "../meter/Meter";

type Props = { lot: AmmoLotWithStock };

export const getStockColor = (lot: AmmoLotWithStock): ColorName =>
  lot.quantityOnHand === 0 ? "muted" : "primary";

/** Appears only when the lot needs attention. */
export const StockBadge = ({ lot }: Props) =>
  lot.balance < 0 && <Badge tone="danger" label={`${formatCount(-lot.balance)} short`} />;

export const StockMeter = ({ lot, height }: Props & { height?: number }) => (
  <Meter
    ratio={lot.quantityOnHand / Math.max(1, lot.quantityReceived)}
    color={getStockColor(lot)}
    height={height}
  />
);

import { isLowOnStock } from "../../domain/inventory";
import type { ColorName } from "../../theme/tokens";
import type { AmmoLotWithStock } from "../../types/views";
import { formatCount } from "../../utils/format-number";
import { Badge } from "../badge/Badge";
import { Meter } from "../meter/Meter";

type Props = { lot: AmmoLotWithStock };

export const getStockColor = (lot: AmmoLotWithStock): ColorName => {
  if (isLowOnStock(lot)) {
    return "warning";
  }
  return lot.quantityOnHand === 0 ? "muted" : "primary";
};

/** Appears only when the lot needs attention. */
export const StockBadge = ({ lot }: Props) =>
  lot.balance < 0 ? (
    <Badge tone="danger" label={`${formatCount(-lot.balance)} short`} />
  ) : (
    isLowOnStock(lot) && <Badge tone="warning" label="Low" />
  );

export const StockMeter = ({ lot, height }: Props & { height?: number }) => (
  <Meter
    ratio={lot.quantityOnHand / Math.max(1, lot.quantityReceived)}
    color={getStockColor(lot)}
    height={height}
  />
);

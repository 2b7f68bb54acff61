import { AppText, Panel, StockChange } from "../../components";
import { getLotName } from "../../domain/ammo-lot";
import { getQuantityOnHand } from "../../domain/inventory";
import type { AmmoLotWithStock } from "../../types/views";

type Props = { lot: AmmoLotWithStock; delta: number };

export const LotPreview = ({ lot, delta }: Props) => (
  <Panel className="gap-1">
    <AppText variant="name">{getLotName(lot)}</AppText>
    <AppText variant="meta" color="muted">
      {lot.caliber}
    </AppText>
    <StockChange before={lot.quantityOnHand} after={getQuantityOnHand(lot.balance + delta)} />
  </Panel>
);

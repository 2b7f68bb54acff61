import { AppText, InlineMessage, Panel, StockChange } from "../../components";
import { getLotName } from "../../domain/ammo-lot";
import { getQuantityOnHand } from "../../domain/inventory";
import { planAdjustment } from "../../domain/recounts";
import type { AdjustmentFormContext } from "../../services/ammo/stock-service";
import type { DateString } from "../../types/records";
import { formatDate } from "../../utils/format-date";

type Props = {
  data: AdjustmentFormContext;
  /** Null while the typed quantity is not a whole number. */
  delta: number | null;
  receivedOn?: DateString;
};

export const LotPreview = ({ data: { lot, adjustment, recounts }, delta, receivedOn }: Props) => {
  const { laterRecount, balanceChange } = planAdjustment(recounts, adjustment, {
    delta: delta ?? adjustment?.delta ?? 0,
    receivedOn,
  });

  return (
    <Panel className="gap-1">
      <AppText variant="name">{getLotName(lot)}</AppText>
      <AppText variant="meta" color="muted">
        {lot.caliber}
      </AppText>
      <StockChange
        before={lot.quantityOnHand}
        after={getQuantityOnHand(lot.balance + balanceChange)}
      />
      {laterRecount && (
        <InlineMessage
          tone="warning"
          text={`Your recount on ${formatDate(laterRecount.at)} already includes these rounds.`}
        />
      )}
    </Panel>
  );
};

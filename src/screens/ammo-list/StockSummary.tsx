import { InlineMessage, Panel, PromptPanel, Stat, StatRow } from "../../components";
import type { AmmoList } from "../../services/ammo/ammo-service";
import { sumBy } from "../../utils/collections";
import { formatCount } from "../../utils/format-number";
import { formatMoney } from "../../utils/money";

type Props = { list: AmmoList };

export const StockSummary = ({ list: { groups, stockValue, currency } }: Props) => {
  if (groups.length === 0) {
    return (
      <PromptPanel
        artwork="rifleCartridge"
        title="No ammunition on hand"
        message="Add what you buy. Each session you log comes off your stock, so you know what is left."
      />
    );
  }

  return (
    stockValue.amount !== null && (
      <Panel className="mb-2.5 gap-2">
        <StatRow>
          <Stat
            value={formatCount(sumBy(groups, (group) => group.quantityOnHand))}
            label="Total on hand"
          />
          <Stat
            value={formatMoney(stockValue.amount, currency)}
            label="Stock value"
            color="foreground"
          />
        </StatRow>
        {stockValue.isPartial && (
          <InlineMessage tone="muted" text="Leaves out lots without a price." />
        )}
      </Panel>
    )
  );
};

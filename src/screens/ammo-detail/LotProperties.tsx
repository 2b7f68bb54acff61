import { InlineMessage, NotesSection, PropertyList } from "../../components";
import { formatGrain } from "../../domain/ammo-lot";
import { getStockValue } from "../../domain/cost";
import type { AmmoDetail } from "../../services/ammo/ammo-service";
import { formatDate } from "../../utils/format-date";
import { formatRounds } from "../../utils/format-number";
import { formatMoney } from "../../utils/money";

type Props = { detail: AmmoDetail };

export const LotProperties = ({ detail: { lot, totalPaid, currency } }: Props) => {
  const formatCost = (cost: number | null, maximumFractionDigits?: number) =>
    cost === null ? null : formatMoney(cost, currency, maximumFractionDigits);

  return (
    <>
      <PropertyList
        title="Cost"
        valuesByLabel={{
          "Per round": formatCost(lot.costPerRound, 3),
          "Value on hand": formatCost(getStockValue([lot]).amount),
          "Total paid": formatCost(totalPaid.amount),
        }}
      />
      {totalPaid.isPartial && (
        <InlineMessage tone="muted" text="Based only on receipts with a price." />
      )}
      <PropertyList
        title="Details"
        valuesByLabel={{
          Brand: lot.brand,
          "Product or load": lot.load,
          "Bullet weight": formatGrain(lot.grain),
          "First received": formatDate(lot.receivedOn),
          "Warn below": lot.lowStockThreshold === null ? null : formatRounds(lot.lowStockThreshold),
        }}
      />
      <NotesSection notes={lot.notes} />
    </>
  );
};

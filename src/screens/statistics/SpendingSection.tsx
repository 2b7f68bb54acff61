import { View } from "react-native";

import { Card, InlineMessage, PropertyList, SectionHeader, Stat } from "../../components";
import type { CostTotal } from "../../domain/cost";
import type { Statistics } from "../../services/statistics/statistics-service";
import { formatMoney } from "../../utils/money";

import { formatCost, formatShare } from "./format-statistics";
import { ShareRow } from "./ShareRow";

type Props = { statistics: Statistics };

export const SpendingSection = ({ statistics: { spending, report, firearm, currency } }: Props) => {
  const { total } = spending;
  const summary = report?.summary;

  const renderPart = (name: string, cost: CostTotal | null) => (
    <ShareRow
      name={name}
      value={cost ? formatCost(cost, currency) : "None"}
      ratio={cost?.amount && total.amount ? cost.amount / total.amount : 0}
    />
  );

  return (
    <View>
      <SectionHeader title="Spending" />
      <Card className="gap-1.5">
        {total.amount === null ? (
          <InlineMessage
            tone="muted"
            text="No prices in this period. Add what you paid to your ammunition and maintenance to see your spending."
          />
        ) : (
          <>
            <Stat value={formatCost(total, currency)} label="Total spent" />
            {renderPart(firearm ? "Ammo fired" : "Ammo bought", spending.ammunition)}
            {renderPart("Maintenance", spending.maintenance)}
            {total.isPartial && (
              <InlineMessage
                tone="muted"
                text="A total with + leaves out entries without a price."
              />
            )}
          </>
        )}
      </Card>
      {summary && summary.costPerRound !== null && (
        <PropertyList
          title="Cost of rounds fired"
          valuesByLabel={{
            Total: formatCost(summary.firedCost, currency),
            "Per session": formatCost(summary.costPerSession, currency),
            "Per round": formatMoney(summary.costPerRound, currency, 3),
            "Rounds with a price": summary.firedCost.isPartial
              ? formatShare(summary.pricedRounds, summary.rounds)
              : null,
          }}
        />
      )}
    </View>
  );
};

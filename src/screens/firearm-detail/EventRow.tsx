import { useNavigation } from "@react-navigation/native";

import { HistoryRow } from "../../components";
import { MAINTENANCE_KIND_LABELS } from "../../domain/maintenance";
import type { MaintenanceEventWithRounds } from "../../types/views";
import { formatCount } from "../../utils/format-number";
import { joinDetails } from "../../utils/format-text";
import { formatMoney } from "../../utils/money";

type Props = { event: MaintenanceEventWithRounds; currency: string };

export const EventRow = ({ event, currency }: Props) => {
  const navigation = useNavigation();

  return (
    <HistoryRow
      date={event.date}
      title={MAINTENANCE_KIND_LABELS[event.kind]}
      subtitle={joinDetails(
        event.part,
        event.cost !== null && formatMoney(event.cost, currency),
        event.notes,
      )}
      value={formatCount(event.roundsAtEvent)}
      valueLabel="Round count"
      valueColor="foreground"
      onPress={() =>
        navigation.navigate("MaintenanceForm", { firearmId: event.firearmId, eventId: event.id })
      }
    />
  );
};

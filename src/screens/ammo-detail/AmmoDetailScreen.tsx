import { useState } from "react";
import { View } from "react-native";

import {
  Button,
  DeleteRecordButton,
  FallbackScreen,
  HistoryList,
  SegmentedTabs,
  SessionRow,
  StackScreen,
} from "../../components";
import { getProductName } from "../../domain/ammo-lot";
import { useLeaveWithToast } from "../../hooks/use-leave-with-toast";
import { useLiveQuery } from "../../hooks/use-live-query";
import { DETAIL_PAGE_SIZE, usePageLimit } from "../../hooks/use-page-limit";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";
import { formatRounds } from "../../utils/format-number";

import { AdjustmentRow, getAdjustmentDate } from "./AdjustmentRow";
import { LotProperties } from "./LotProperties";
import { LotSummary } from "./LotSummary";

const TAB_LABELS = { sessions: "Sessions", adjustments: "Adjustments" };

export const AmmoDetailScreen = ({ navigation, route }: StackProps<"AmmoDetail">) => {
  const { lotId } = route.params;
  const { ammo } = useServices();
  const leaveWithToast = useLeaveWithToast();
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>("sessions");
  const { limit, loadNextPage } = usePageLimit(DETAIL_PAGE_SIZE);
  const { status, data: detail } = useLiveQuery(ammo.loadAmmoDetail, lotId, limit);

  if (!detail) {
    return <FallbackScreen title="Ammunition" status={status} />;
  }
  const { lot } = detail;

  const histories = {
    sessions: {
      items: detail.sessions.map((session) => ({
        id: session.id,
        date: session.startedAt,
        row: <SessionRow session={session} />,
      })),
      totalCount: detail.sessionCount,
      emptyMessage:
        "Not used yet. Choose this lot when you log a session, and its rounds come off.",
    },
    adjustments: {
      items: detail.adjustments.map((entry) => ({
        id: entry.id,
        date: getAdjustmentDate(entry),
        row: <AdjustmentRow entry={entry} currency={detail.currency} />,
      })),
      totalCount: detail.adjustmentCount,
      emptyMessage: "Nothing received yet. Use Receive more to add rounds.",
    },
  };

  return (
    <StackScreen
      title="Ammunition"
      onEdit={() => navigation.navigate("AmmoForm", { lotId })}
      actions={
        <>
          <Button
            variant="outlined"
            label="Recount"
            onPress={() => navigation.navigate("RecountForm", { lotId })}
            className="grow"
          />
          <Button
            icon="plus"
            label="Receive more"
            onPress={() => navigation.navigate("ReceiptForm", { lotId })}
            className="grow"
          />
        </>
      }
    >
      <HistoryList
        {...histories[tab]}
        onLoadMore={loadNextPage}
        header={
          <View>
            <LotSummary detail={detail} />
            <SegmentedTabs labelsByValue={TAB_LABELS} value={tab} onChange={setTab} />
          </View>
        }
        footer={
          <View>
            <LotProperties detail={detail} />
            <DeleteRecordButton
              label="Delete lot"
              question={`Delete ${getProductName(lot)}?`}
              consequence={`Your stock goes down by ${formatRounds(lot.quantityOnHand)}. Sessions keep their rounds, marked "deleted lot", and your firearms' counts don't change.`}
              onDelete={() => ammo.deleteAmmoLot(lotId)}
              onDeleted={() => leaveWithToast("Lot deleted.")}
            />
          </View>
        }
      />
    </StackScreen>
  );
};

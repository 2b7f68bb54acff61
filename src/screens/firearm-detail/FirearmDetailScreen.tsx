import { View } from "react-native";

import { FirearmPanel } from "./FirearmPanel";
import { FirearmProperties } from "./FirearmProperties";
import {
  DeleteButton,
  FallbackScreen,
  HistoryList,
  SectionHeader,
  SessionRow,
  StackScreen,
  Stat,
  StatRow,
} from "../../components";
import { getFirearmName } from "../../domain/firearm";
import { summarizeLots } from "../../domain/session";
import { showToast } from "../../hooks/toast-store";
import { useLiveQuery } from "../../hooks/use-live-query";
import { DETAIL_PAGE_SIZE, usePageLimit } from "../../hooks/use-page-limit";
import { useServices } from "../../hooks/use-services";
import type { StackProps } from "../../types/navigation";
import { formatCount } from "../../utils/format-number";

export const FirearmDetailScreen = ({ navigation, route }: StackProps<"FirearmDetail">) => {
  const { firearmId } = route.params;
  const { firearms } = useServices();
  const { limit, loadNextPage } = usePageLimit(DETAIL_PAGE_SIZE);
  const { status, data: detail } = useLiveQuery(firearms.loadFirearmDetail, firearmId, limit);

  if (!detail) {
    return <FallbackScreen title="Firearm" status={status} />;
  }
  const { firearm } = detail;

  return (
    <StackScreen title="Firearm" onEdit={() => navigation.navigate("FirearmForm", { firearmId })}>
      <HistoryList
        header={
          <View>
            <FirearmPanel firearm={firearm} />
            <StatRow className="mt-3.5">
              <Stat value={formatCount(firearm.totalRounds)} label="Total rounds" />
            </StatRow>
            <SectionHeader title="Practice" />
          </View>
        }
        items={detail.sessions.map((session) => ({
          id: session.id,
          date: session.startedAt,
          row: (
            <SessionRow
              session={session}
              subtitle={summarizeLots(session.lines)}
              onPress={() => navigation.push("SessionDetail", { sessionId: session.id })}
            />
          ),
        }))}
        totalCount={detail.sessionCount}
        emptyMessage="No sessions yet. Each one you log adds to the round count."
        onLoadMore={loadNextPage}
        footer={
          <View>
            <FirearmProperties firearm={firearm} />
            <DeleteButton
              label="Delete firearm"
              question={`Delete ${getFirearmName(firearm)}?`}
              consequence={`Its serial, notes, maintenance history and reminders are removed. Sessions keep their rounds, marked "deleted firearm", and your ammunition counts don't change.`}
              onDelete={() => firearms.deleteFirearm(firearmId)}
              onDeleted={() => {
                showToast("Firearm deleted.");
                navigation.goBack();
              }}
            />
          </View>
        }
      />
    </StackScreen>
  );
};

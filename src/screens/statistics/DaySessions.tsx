import { Fragment } from "react";
import { View } from "react-native";

import { Button, Divider, QueryFallback, SessionRow } from "../../components";
import { summarizeFirearms } from "../../domain/session";
import { useLiveQuery } from "../../hooks/use-live-query";
import { DETAIL_PAGE_SIZE, usePageLimit } from "../../hooks/use-page-limit";
import { useServices } from "../../hooks/use-services";
import type { RangeDay } from "../../types/statistics";
import { joinDetails } from "../../utils/format-text";

import { formatCost } from "./format-statistics";

type Props = { day: RangeDay; firearmId: string | null; currency: string };

export const DaySessions = ({ day, firearmId, currency }: Props) => {
  const { loadDaySessions } = useServices().statistics;
  const { limit, loadNextPage } = usePageLimit(DETAIL_PAGE_SIZE);
  const { status, data: sessions } = useLiveQuery(loadDaySessions, day.startedAt, firearmId, limit);

  return (
    <View className="mt-2.5 min-h-16">
      {!sessions && <QueryFallback status={status} />}
      {sessions?.map((session) => (
        <Fragment key={session.id}>
          <Divider />
          <SessionRow
            session={session}
            subtitle={joinDetails(
              summarizeFirearms(session.lines),
              session.cost.amount !== null && formatCost(session.cost, currency),
            )}
          />
        </Fragment>
      ))}
      {day.sessionCount > limit && (
        <Button variant="outlined" label="Show more" onPress={() => loadNextPage(limit)} />
      )}
    </View>
  );
};

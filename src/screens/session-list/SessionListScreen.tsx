import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { SectionList } from "react-native";

import {
  Button,
  Divider,
  PAGE_SCROLL_PROPS,
  PromptPanel,
  QueryFallback,
  SectionHeader,
  SessionRow,
  TabScreen,
} from "../../components";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";
import { LIST_PAGE_SIZE, usePageLimit } from "../../hooks/use-page-limit";
import { useServices } from "../../hooks/use-services";
import type { TabProps } from "../../types/navigation";
import { sumBy } from "../../utils/collections";
import { formatDate } from "../../utils/format-date";
import { formatRounds } from "../../utils/format-number";

import { MonthlyChart } from "./MonthlyChart";

export const SessionListScreen = ({ navigation }: TabProps<"Sessions">) => {
  const openCreateForm = useOpenCreateForm();
  const { limit, loadNextPage } = usePageLimit(LIST_PAGE_SIZE);
  const { status, data: list } = useLiveQuery(useServices().sessions.loadSessionList, limit);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <TabScreen
      title="Sessions"
      actions={
        <>
          <Button
            variant="outlined"
            label="Statistics"
            onPress={() => navigation.navigate("Statistics")}
            className="grow"
          />
          <Button
            icon="plus"
            label="Log session"
            onPress={() => openCreateForm("SessionForm", {})}
            className="grow"
          />
        </>
      }
    >
      {list ? (
        <SectionList
          {...PAGE_SCROLL_PROPS}
          ref={scrollRef}
          testID="session-list"
          sections={list.months.map((month) => ({
            ...month,
            key: String(month.monthStart),
            data: month.sessions,
          }))}
          renderItem={({ item }) => <SessionRow session={item} dateCaption="weekday" />}
          renderSectionHeader={({ section }) => (
            <SectionHeader
              title={formatDate(section.monthStart, "longMonthAndYear")}
              detail={formatRounds(section.rounds)}
              className="bg-background pb-1 pt-3.5"
            />
          )}
          stickySectionHeadersEnabled
          ItemSeparatorComponent={Divider}
          onEndReached={() => loadNextPage(sumBy(list.months, (month) => month.sessions.length))}
          ListHeaderComponent={
            list.months.length > 0 ? <MonthlyChart months={list.chart} /> : undefined
          }
          ListEmptyComponent={
            <PromptPanel
              artwork="target"
              title="No sessions yet"
              message="Log a range trip to update your round counts and stock, and to see your practice month by month."
            />
          }
        />
      ) : (
        <QueryFallback status={status} />
      )}
    </TabScreen>
  );
};

import type { ReactElement } from "react";
import { SectionList, View } from "react-native";

import { useNow } from "../../hooks/use-now";
import { groupBy } from "../../utils/collections";
import { type DateValue, toDate } from "../../utils/format-date";
import { Button } from "../button/Button";
import { Divider } from "../divider/Divider";
import { EmptyListMessage } from "../empty-list-message/EmptyListMessage";
import { PAGE_SCROLL_PROPS } from "../screen/page-scroll-props";
import { SectionHeader } from "../section-header/SectionHeader";

type HistoryItem = { id: string; date: DateValue; row: ReactElement };

type Props = {
  header: ReactElement;
  /** Newest first. */
  items: HistoryItem[];
  totalCount: number;
  emptyMessage: string;
  onLoadMore: (loadedCount: number) => void;
  footer: ReactElement;
};

/** The scrolling body of a detail screen. Pages load on request, so `footer` stays reachable. */
export const HistoryList = ({
  header,
  items,
  totalCount,
  emptyMessage,
  onLoadMore,
  footer,
}: Props) => {
  const currentYear = toDate(useNow()).getFullYear();
  const sections = [...groupBy(items, (item) => toDate(item.date).getFullYear())].map(
    ([year, data]) => ({ key: String(year), year, data }),
  );

  return (
    <SectionList
      {...PAGE_SCROLL_PROPS}
      sections={sections}
      renderItem={({ item }) => item.row}
      renderSectionHeader={({ section }) =>
        section.year === currentYear ? null : <SectionHeader title={section.key} className="mt-3" />
      }
      stickySectionHeadersEnabled={false}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyListMessage text={emptyMessage} />}
      ListFooterComponent={
        <View>
          {items.length < totalCount && (
            <Button
              variant="outlined"
              label="Show older"
              onPress={() => onLoadMore(items.length)}
              className="mt-2.5"
            />
          )}
          {footer}
        </View>
      }
    />
  );
};

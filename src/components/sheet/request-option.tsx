import { type ReactNode, useState } from "react";
import { FlatList, View } from "react-native";

import { openOverlay } from "../../hooks/overlay-store";
import { matchesQuery } from "../../utils/search-text";
import { EmptyListMessage } from "../empty-list-message/EmptyListMessage";
import { OptionRow } from "../option-row/OptionRow";
import { SearchBox } from "../text-box/SearchBox";

import { Sheet } from "./Sheet";

const MIN_SEARCHABLE_COUNT = 9;

export type Option<Value> = { value: Value; label: string; detail?: string };

type OptionRequest<Value> = {
  title: string;
  options: Option<Value>[];
  selectedValue?: Value;
  searchPlaceholder?: string;
  /** Replaces the default search over labels and details. */
  searchOptions?: (query: string) => Option<Value>[];
  footer?: ReactNode;
};

type Props<Value> = OptionRequest<Value> & { onSelect: (value: Value) => void };

const OptionSheet = <Value,>({
  title,
  options,
  selectedValue,
  searchPlaceholder = "Search",
  searchOptions = (query) =>
    options.filter(({ label, detail = "" }) => matchesQuery(`${label} ${detail}`, query)),
  footer,
  onSelect,
}: Props<Value>) => {
  const [query, setQuery] = useState("");
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const footerView = footer ? (
    <View className="gap-3 border-t border-divider p-4">{footer}</View>
  ) : undefined;

  return (
    <Sheet title={title} isFullHeight={isSearchable}>
      {isSearchable && (
        <View className="px-4 pb-3">
          <SearchBox placeholder={searchPlaceholder} value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        data={query.trim() === "" ? options : searchOptions(query)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow
            label={item.label}
            detail={item.detail}
            isSelected={item.value === selectedValue}
            onPress={() => onSelect(item.value)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        ListEmptyComponent={
          <EmptyListMessage text="Nothing matches. Check the spelling, or try fewer words." />
        }
        ListFooterComponent={isSearchable ? undefined : footerView}
      />
      {isSearchable && query === "" && footerView}
    </Sheet>
  );
};

/** Resolves with the chosen option's value, or with undefined when the sheet is dismissed. */
export const requestOption = <Value,>(request: OptionRequest<Value>): Promise<Value | undefined> =>
  openOverlay<Value>((close) => <OptionSheet {...request} onSelect={close} />);

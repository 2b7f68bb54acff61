import { useDeferredValue, useState } from "react";
import { SectionList, View } from "react-native";

import {
  Button,
  CenteredMessage,
  PAGE_SCROLL_PROPS,
  PromptPanel,
  QueryFallback,
  SearchBox,
  SectionHeader,
  TabScreen,
} from "../../components";
import { isOwned, matchesFirearm } from "../../domain/firearm";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";
import { useServices } from "../../hooks/use-services";

import { FirearmCard } from "./FirearmCard";

export const FirearmListScreen = () => {
  const openCreateForm = useOpenCreateForm();
  const { status, data: firearms } = useLiveQuery(useServices().firearms.loadFirearmList);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);

  if (!firearms) {
    return (
      <TabScreen title="Firearms">
        <QueryFallback status={status} />
      </TabScreen>
    );
  }

  const matches = firearms.filter(({ firearm }) => matchesFirearm(firearm, deferredQuery));
  const sections = [
    { key: "owned", data: matches.filter(({ firearm }) => isOwned(firearm)) },
    { key: "former", data: matches.filter(({ firearm }) => !isOwned(firearm)) },
  ].filter((section) => section.data.length > 0);

  const emptyState =
    firearms.length === 0 ? (
      <PromptPanel
        artwork="pistol"
        title="No firearms yet"
        message="Add one to keep its round count, practice history and care in one place."
      />
    ) : (
      <CenteredMessage
        icon="search"
        title="No matches"
        message={`None of your firearms matches "${deferredQuery.trim()}".`}
      >
        <Button variant="outlined" label="Show all" onPress={() => setQuery("")} />
      </CenteredMessage>
    );

  return (
    <TabScreen
      title="Firearms"
      actions={
        <Button
          icon="plus"
          label="Add firearm"
          onPress={() => openCreateForm("FirearmForm", {})}
          className="grow"
        />
      }
    >
      {firearms.length > 0 && (
        <View className="px-4 pb-2 pt-1">
          <SearchBox placeholder="Make, model or caliber" value={query} onChangeText={setQuery} />
        </View>
      )}
      <SectionList
        {...PAGE_SCROLL_PROPS}
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) =>
          section.key === "former" ? (
            <SectionHeader title="No longer owned" className="my-2.5" />
          ) : null
        }
        keyExtractor={({ firearm }) => firearm.id}
        renderItem={({ item }) => <FirearmCard item={item} />}
        ListEmptyComponent={emptyState}
      />
    </TabScreen>
  );
};

import { useScrollToTop } from "@react-navigation/native";
import { memo, useRef } from "react";
import { SectionList } from "react-native";

import {
  Button,
  CenteredMessage,
  PAGE_SCROLL_PROPS,
  PromptPanel,
  SectionHeader,
} from "../../components";
import { getFirearmName, isOwned, matchesFirearm } from "../../domain/firearm";
import type { FirearmOverview } from "../../services/firearms/firearm-service";
import { groupBy } from "../../utils/collections";

import { FirearmCard } from "./FirearmCard";

type Props = { firearms: FirearmOverview[]; query: string; onChangeQuery: (query: string) => void };

export const FirearmSections = memo(({ firearms, query, onChangeQuery }: Props) => {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  const firearmsByName = groupBy(firearms, ({ firearm }) => getFirearmName(firearm));
  const hasDuplicateName = ({ firearm }: FirearmOverview) =>
    firearmsByName.get(getFirearmName(firearm))?.length !== 1;

  const matches = firearms.filter(({ firearm }) => matchesFirearm(firearm, query));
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
        message={`None of your firearms matches "${query.trim()}".`}
      >
        <Button variant="outlined" label="Show all" onPress={() => onChangeQuery("")} />
      </CenteredMessage>
    );

  return (
    <SectionList
      {...PAGE_SCROLL_PROPS}
      ref={scrollRef}
      sections={sections}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) =>
        section.key === "former" ? (
          <SectionHeader title="No longer owned" className="my-2.5" />
        ) : null
      }
      keyExtractor={({ firearm }) => firearm.id}
      renderItem={({ item }) => <FirearmCard item={item} showsSerial={hasDuplicateName(item)} />}
      ListEmptyComponent={emptyState}
    />
  );
});
FirearmSections.displayName = "FirearmSections";

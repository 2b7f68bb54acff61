import { useDeferredValue, useState } from "react";
import { View } from "react-native";

import { Button, QueryFallback, SearchBox, TabScreen } from "../../components";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useOpenCreateForm } from "../../hooks/use-open-create-form";
import { useServices } from "../../hooks/use-services";

import { FirearmSections } from "./FirearmSections";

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
      <FirearmSections firearms={firearms} query={deferredQuery} onChangeQuery={setQuery} />
    </TabScreen>
  );
};

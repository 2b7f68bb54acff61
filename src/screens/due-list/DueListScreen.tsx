import { FlatList, View } from "react-native";

import { CenteredMessage, FallbackScreen, PAGE_SCROLL_PROPS, StackScreen } from "../../components";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useServices } from "../../hooks/use-services";

import { DueCard } from "./DueCard";

export const DueListScreen = () => {
  const { status, data: home } = useLiveQuery(useServices().home.loadHome);

  if (!home) {
    return <FallbackScreen title="Due" status={status} />;
  }

  return (
    <StackScreen title="Due">
      <FlatList
        {...PAGE_SCROLL_PROPS}
        data={home.dueReminders}
        keyExtractor={({ reminder }) => reminder.id}
        renderItem={({ item }) => (
          <View className="mb-2.5">
            <DueCard status={item} />
          </View>
        )}
        ListEmptyComponent={
          <CenteredMessage
            icon="check"
            iconColor="primary"
            title="Nothing is due"
            message="You have caught up on all your care."
          />
        }
      />
    </StackScreen>
  );
};

import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, CenteredMessage, PAGE_SCROLL_PROPS } from "../../components";
import { getUserMessage } from "../../utils/errors";

type Props = { error: unknown; onRetry: () => void };

export const StartupErrorScreen = ({ error, onRetry }: Props) => {
  const insets = useSafeAreaInsets();
  const cause = getUserMessage(error, "Something went wrong while getting it ready.");

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView {...PAGE_SCROLL_PROPS}>
        <CenteredMessage
          icon="warning"
          iconColor="danger"
          title="Couldn't open your log"
          message={`${cause} Your records have not been changed.`}
        />
      </ScrollView>
      <View className="gap-2.5 px-4 py-2.5">
        <Button label="Retry" onPress={onRetry} />
      </View>
    </View>
  );
};

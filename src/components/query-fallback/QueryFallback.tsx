import { ActivityIndicator, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { invalidateQueries } from "../../hooks/revision-store";
import type { QueryResult } from "../../hooks/use-live-query";
import { COLORS } from "../../theme/tokens";
import { Button } from "../button/Button";
import { CenteredMessage } from "../centered-message/CenteredMessage";

// Most reads finish within a frame, and an immediate spinner would only flicker.
const SPINNER_ENTRANCE = FadeIn.delay(200);

type Props = { status: QueryResult<unknown>["status"] };

/** Stands in for a query without data. "ready" then means that the record no longer exists. */
export const QueryFallback = ({ status }: Props) => {
  switch (status) {
    case "loading":
      return (
        <View className="flex-1 items-center justify-center">
          <Animated.View entering={SPINNER_ENTRANCE}>
            <ActivityIndicator aria-label="Loading" size="large" color={COLORS.primary} />
          </Animated.View>
        </View>
      );
    case "error":
      return (
        <CenteredMessage
          icon="warning"
          iconColor="danger"
          title="Couldn't load this"
          message="Your records are unchanged. Try again, and restart the app if it keeps happening."
        >
          <Button variant="outlined" label="Retry" onPress={invalidateQueries} />
        </CenteredMessage>
      );
    case "ready":
      return (
        <CenteredMessage
          icon="info"
          title="This record was deleted"
          message="Go back to see the rest of your log."
        />
      );
  }
};

import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { Button, InlineMessage } from "../../components";
import { invalidateQueries } from "../../hooks/revision-store";
import { showToast } from "../../hooks/toast-store";
import { useExclusiveAction } from "../../hooks/use-exclusive-action";
import { useIsPro } from "../../hooks/use-is-pro";
import { useLiveQuery } from "../../hooks/use-live-query";
import { useServices } from "../../hooks/use-services";
import type { PurchaseResult, RestoreResult } from "../../types/billing";

type Outcome = PurchaseResult["status"] | RestoreResult["status"];

const OUTCOME_MESSAGES = {
  purchased: null,
  restored: null,
  cancelled: { tone: "muted", text: "Cancelled. You were not charged." },
  pending: {
    tone: "warning",
    text: "Your purchase is waiting for approval. Pro starts when the store confirms it.",
  },
  failed: { tone: "danger", text: "The store couldn't complete that. Try again." },
  nothingToRestore: { tone: "warning", text: "This store account has no active Pro subscription." },
  unavailable: {
    tone: "danger",
    text: "The store can't be reached. Check your connection and try again.",
  },
} as const satisfies Record<Outcome, unknown>;

export const PurchaseActions = () => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { entitlement, adapters } = useServices();
  const isPro = useIsPro();
  const { data: price } = useLiveQuery(adapters.billing.getPrice);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const { isRunning, runExclusively } = useExclusiveAction();

  // An effect, so that a purchase approved later also returns to the calling screen.
  useEffect(() => {
    if (isPro && isFocused) {
      showToast("Pro is active. Thank you!");
      navigation.goBack();
    }
  }, [isPro, isFocused, navigation]);

  const callStore = (request: () => Promise<Outcome>) =>
    runExclusively(async () => {
      setOutcome(null);
      setOutcome(await request());
    });

  const shownOutcome = outcome ?? (price === null ? "unavailable" : null);
  const message = shownOutcome && OUTCOME_MESSAGES[shownOutcome];

  return (
    <View className="-mb-1.5 w-full gap-1">
      {message && (
        <View className="pb-1.5">
          <InlineMessage {...message} />
        </View>
      )}
      {price === null ? (
        <Button label="Try again" onPress={invalidateQueries} />
      ) : (
        <Button
          label={isRunning || !price ? "Contacting the store…" : `Buy Pro · ${price} a year`}
          isDisabled={isRunning || !price}
          onPress={() => callStore(entitlement.buyPro)}
        />
      )}
      <Button
        variant="plain"
        label="Restore purchase"
        isDisabled={isRunning}
        onPress={() => callStore(entitlement.restorePro)}
      />
    </View>
  );
};

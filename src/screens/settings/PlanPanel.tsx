import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { AppText, Badge, Button, Panel } from "../../components";
import { FREE_LIMITS } from "../../domain/free-limits";
import { useIsPro } from "../../hooks/use-is-pro";

export const PlanPanel = () => {
  const navigation = useNavigation();
  const isPro = useIsPro();

  return (
    <Panel className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" variant="heading">
          {isPro ? "RangeTally Pro" : "Free plan"}
        </AppText>
        {isPro && <Badge tone="primary" label="Active" />}
      </View>
      <AppText variant="meta" color="muted">
        {isPro
          ? "No limits. Manage or cancel it in your app store's subscriptions."
          : `Up to ${FREE_LIMITS.firearms} firearms, ${FREE_LIMITS.lots} lots and ${FREE_LIMITS.entries} log entries.`}
      </AppText>
      {!isPro && (
        <Button
          label="Upgrade"
          onPress={() => navigation.navigate("Upgrade", {})}
          className="mt-2"
        />
      )}
    </Panel>
  );
};

import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useEffect } from "react";

import { useRevisionStore } from "../hooks/revision-store";
import { useServices } from "../hooks/use-services";
import type { StackParams } from "../types/navigation";

/** Keeps the pending notifications current, and opens the firearm of a tapped one. */
export const useNotifications = (): void => {
  const { notifications, adapters } = useServices();
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();

  useEffect(() => {
    void notifications.reconcileSchedule();
    return useRevisionStore.subscribe(() => notifications.reconcileSchedule());
  }, [notifications]);

  useEffect(
    () =>
      adapters.notifications.subscribeToTaps((firearmId) =>
        navigation.push("FirearmDetail", { firearmId }),
      ),
    [adapters, navigation],
  );
};

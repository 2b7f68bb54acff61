import { CommonActions, useNavigation } from "@react-navigation/native";

import type { StackParams } from "../types/navigation";

import { runAction } from "./run-action";
import { useServices } from "./use-services";

const LIMITS_BY_FORM = {
  FirearmForm: "firearms",
  AmmoForm: "lots",
  SessionForm: "entries",
  MaintenanceForm: "entries",
} as const;

type OpenCreateForm = <Name extends keyof typeof LIMITS_BY_FORM>(
  name: Name,
  params: StackParams[Name],
) => Promise<void>;

/** Every way of adding a record goes through this, so Upgrade opens before anything is typed. */
export const useOpenCreateForm = (): OpenCreateForm => {
  const navigation = useNavigation();
  const { limits } = useServices();

  return (name, params) =>
    runAction(async () => {
      const limit = LIMITS_BY_FORM[name];
      if (await limits.canCreateRecord(limit)) {
        navigation.dispatch(CommonActions.navigate(name, params));
      } else {
        navigation.navigate("Upgrade", { reason: limit });
      }
    });
};

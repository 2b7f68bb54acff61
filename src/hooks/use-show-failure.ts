import { useNavigation } from "@react-navigation/native";

import { FreeLimitError } from "../domain/free-limits";

import { showFailureToast } from "./run-action";

/** Returns a function that opens Upgrade for a free limit, and shows any other failure as a toast. */
export const useShowFailure = (): typeof showFailureToast => {
  const navigation = useNavigation();

  return (error, fallbackMessage) => {
    if (error instanceof FreeLimitError) {
      navigation.navigate("Upgrade", { reason: error.limit });
    } else {
      showFailureToast(error, fallbackMessage);
    }
  };
};

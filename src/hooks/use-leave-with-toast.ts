import { useNavigation } from "@react-navigation/native";

import { showToast } from "./toast-store";

/** Returns a function that goes back and states a result on the previous screen. */
export const useLeaveWithToast = (): ((message: string) => void) => {
  const navigation = useNavigation();
  return (message) => {
    showToast(message);
    navigation.goBack();
  };
};

import { useNavigation } from "@react-navigation/native";

import { showToast } from "./toast-store";

/** Returns a function that goes back and states a result on the previous screen. */
export const useLeaveWithToast = (): ((message: string) => void) => {
  const navigation = useNavigation();
  return (message) => {
    showToast(message);
    // The owner may have left during a long task, and going back would then close another screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};

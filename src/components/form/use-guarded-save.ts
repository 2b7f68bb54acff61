import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

import { clearToast } from "../../hooks/toast-store";

type GuardedSave = {
  isSaving: boolean;
  /** Does nothing while a save is running or after one has succeeded. */
  runSaveOnce: <Result>(
    saveChanges: () => Promise<Result>,
    onSaved: (result: Result) => void,
  ) => Promise<void>;
  /** Lets the next navigation leave without asking. */
  markFinished: () => void;
};

/** Keeps the screen open during a save, and asks before unsaved changes are discarded. */
export const useGuardedSave = (
  hasChanges: boolean,
  confirmDiscard: () => Promise<boolean>,
): GuardedSave => {
  const navigation = useNavigation();
  const [isSaving, setIsSaving] = useState(false);
  // A ref, because a second tap and the navigation in onSaved both come before the next render.
  const phaseRef = useRef<"editing" | "saving" | "finished">("editing");

  usePreventRemove(hasChanges || isSaving, async ({ data }) => {
    const phase = phaseRef.current;
    if (phase === "finished" || (phase === "editing" && (await confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });

  const markFinished = (): void => {
    phaseRef.current = "finished";
  };

  const runSaveOnce: GuardedSave["runSaveOnce"] = async (saveChanges, onSaved) => {
    if (phaseRef.current !== "editing") {
      return;
    }
    phaseRef.current = "saving";
    setIsSaving(true);
    clearToast();
    try {
      const result = await saveChanges();
      markFinished();
      onSaved(result);
    } catch (error) {
      phaseRef.current = "editing";
      throw error;
    } finally {
      setIsSaving(false);
    }
  };

  return { isSaving, runSaveOnce, markFinished };
};

import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { type FieldPath, type FieldValues, useFormState } from "react-hook-form";

import { type Form, SERVICE_ERROR_TYPE } from "../../hooks/use-schema-form";
import { useShowFailure } from "../../hooks/use-show-failure";
import { UserFacingError } from "../../utils/errors";
import { requestConfirmation } from "../dialog/request-confirmation";

export type SubmissionOptions<Values extends FieldValues, Input, Result> = {
  form: Form<Values, Input>;
  onSave: (input: Input) => Promise<Result>;
  /** Reports the result and leaves the screen. */
  onSaved: (result: Result, input: Input) => void;
};

type Submission = {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** Lets the next navigation leave without asking. */
  markFinished: () => void;
};

const confirmDiscard = (): Promise<boolean> =>
  requestConfirmation({
    title: "Discard changes?",
    message: "What you entered here hasn't been saved.",
    cancelLabel: "Keep editing",
    confirmLabel: "Discard",
    isDestructive: true,
  });

/** Saves once, shows a failure without losing input, and asks before changes are discarded. */
export const useFormSubmission = <Values extends FieldValues, Input, Result>({
  form,
  onSave,
  onSaved,
}: SubmissionOptions<Values, Input, Result>): Submission => {
  const navigation = useNavigation();
  const showFailure = useShowFailure();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  // A ref, because a second tap and the navigation in onSaved both come before the next render.
  const phaseRef = useRef<"editing" | "saving" | "finished">("editing");

  usePreventRemove(isDirty || isSubmitting, async ({ data }) => {
    const phase = phaseRef.current;
    if (phase === "finished" || (phase === "editing" && (await confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });

  const markFinished = (): void => {
    phaseRef.current = "finished";
  };

  const showSaveError = (error: unknown): void => {
    if (error instanceof UserFacingError && error.field) {
      const name = error.field as FieldPath<Values>;
      form.setError(
        name,
        { type: SERVICE_ERROR_TYPE, message: error.userMessage },
        { shouldFocus: true },
      );
    } else {
      showFailure(error, "Couldn't save. Your entry is still here, so try again.");
    }
  };

  const saveInput = async (input: Input): Promise<void> => {
    if (phaseRef.current !== "editing") {
      return;
    }
    phaseRef.current = "saving";
    try {
      const result = await onSave(input);
      markFinished();
      onSaved(result, input);
    } catch (error) {
      phaseRef.current = "editing";
      showSaveError(error);
    }
  };

  return {
    submit: async () => {
      await form.handleSubmit(saveInput)();
    },
    isSubmitting,
    markFinished,
  };
};

import { type FieldPath, type FieldValues, useFormState } from "react-hook-form";

import { type Form, SERVICE_ERROR_TYPE } from "../../hooks/use-schema-form";
import { useShowFailure } from "../../hooks/use-show-failure";
import { UserFacingError } from "../../utils/errors";
import { requestConfirmation } from "../dialog/request-confirmation";

import { useGuardedSave } from "./use-guarded-save";

export type SubmissionOptions<Values extends FieldValues, Input, Result> = {
  form: Form<Values, Input>;
  onSave: (input: Input) => Promise<Result>;
  /** Reports the result and leaves the screen. */
  onSaved: (result: Result, input: Input) => void;
};

type Submission = { submitForm: () => Promise<void>; isSaving: boolean; markFinished: () => void };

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
  const showFailure = useShowFailure();
  const { isDirty } = useFormState({ control: form.control });
  const { isSaving, runSaveOnce, markFinished } = useGuardedSave(isDirty, confirmDiscard);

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

  const saveInput = (input: Input): Promise<void> =>
    runSaveOnce(
      () => onSave(input),
      (result) => onSaved(result, input),
    ).catch(showSaveError);

  return {
    submitForm: async () => {
      await form.handleSubmit(saveInput)();
    },
    isSaving,
    markFinished,
  };
};

import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { Button } from "../button/Button";
import {
  DeleteRecordButton,
  type DeleteRecordButtonProps,
} from "../delete-record-button/DeleteRecordButton";
import { StackScreen } from "../screen/StackScreen";

import { FormScrollView } from "./FormScrollView";
import { type SubmissionOptions, useFormSubmission } from "./use-form-submission";

type Props<Values extends FieldValues, Input, Result> = SubmissionOptions<Values, Input, Result> & {
  title: string;
  saveLabel: string;
  savingLabel?: string;
  /** Shown beside the save button. */
  summary?: ReactNode;
  /** For a record that has no detail screen to delete it from. */
  deletion?: DeleteRecordButtonProps | null;
  children: ReactNode;
};

export const FormScreen = <Values extends FieldValues, Input, Result>({
  title,
  saveLabel,
  savingLabel = "Saving…",
  summary,
  deletion,
  children,
  ...submissionOptions
}: Props<Values, Input, Result>) => {
  const { submitForm, isSaving, markFinished } = useFormSubmission(submissionOptions);

  return (
    <StackScreen
      title={title}
      actions={
        <>
          {summary}
          <Button
            label={isSaving ? savingLabel : saveLabel}
            isDisabled={isSaving}
            onPress={submitForm}
            className="grow"
          />
        </>
      }
    >
      <FormScrollView>
        {children}
        {deletion && (
          <DeleteRecordButton
            {...deletion}
            onDeleted={() => {
              markFinished();
              deletion.onDeleted();
            }}
          />
        )}
      </FormScrollView>
    </StackScreen>
  );
};

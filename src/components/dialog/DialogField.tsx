import { FieldFrame } from "../form/FieldFrame";
import { useFieldReveal } from "../form/FormScrollView";
import { TextBox, type TextBoxProps } from "../text-box/TextBox";

type Props = TextBoxProps & { label: string; error?: string };

/** A labelled input whose value the dialog holds, without a form. */
export const DialogField = ({ label, error, ...textBoxProps }: Props) => {
  const [frameRef, revealField] = useFieldReveal();

  return (
    <FieldFrame ref={frameRef} label={label} error={error}>
      <TextBox
        aria-label={label}
        isInvalid={error !== undefined}
        onFocus={revealField}
        {...textBoxProps}
      />
    </FieldFrame>
  );
};

import { useState } from "react";
import { type FieldValues, type PathValue, useWatch } from "react-hook-form";

import { setFieldValue } from "../../hooks/use-schema-form";
import { matchesQuery } from "../../utils/search-text";
import { IconButton } from "../button/IconButton";
import { SuggestionChips } from "../chip/SuggestionChips";

import { TextField, type TextFieldProps } from "./TextField";

const MAX_SUGGESTION_COUNT = 6;

export const CountField = <Values extends FieldValues, Input>(
  props: TextFieldProps<Values, Input>,
) => <TextField keyboardType="number-pad" {...props} />;

export const MoneyField = <Values extends FieldValues, Input>(
  props: TextFieldProps<Values, Input> & { unit: string },
) => <TextField keyboardType="decimal-pad" {...props} />;

export const NotesField = <Values extends FieldValues, Input>(
  props: Omit<TextFieldProps<Values, Input>, "label">,
) => <TextField label="Notes" multiline autoCorrect returnKeyType="default" {...props} />;

/** Hides what is typed until the owner reveals it. */
export const SecretField = <Values extends FieldValues, Input>(
  props: TextFieldProps<Values, Input>,
) => {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      trailing={
        <IconButton
          icon={isRevealed ? "eyeOff" : "eye"}
          color="primary"
          label={`${isRevealed ? "Hide" : "Show"} ${props.label.toLowerCase()}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
};

/** Offers the `suggestions` that match what is typed. */
export const SuggestingField = <Values extends FieldValues, Input>({
  suggestions,
  ...props
}: TextFieldProps<Values, Input> & { suggestions: string[] }) => {
  const { form, name } = props;
  const text: string = useWatch({ control: form.control, name });
  const matches = suggestions
    .filter((suggestion) => suggestion !== text && matchesQuery(suggestion, text))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <TextField
      autoCapitalize="words"
      footer={
        <SuggestionChips
          suggestions={matches}
          onSelect={(match) => setFieldValue(form, name, match as PathValue<Values, typeof name>)}
        />
      }
      {...props}
    />
  );
};

import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type PathValue,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

/** The `type` of a field error that a service raised, rather than the schema. */
export const SERVICE_ERROR_TYPE = "service";

/** `Values` is what the owner types, and `Input` what the schema parses it into. */
export type Form<Values extends FieldValues, Input> = UseFormReturn<Values, unknown, Input>;

/** `getInitialValues` runs once, so a reload of the screen's data never resets the form. */
export const useSchemaForm = <Values extends FieldValues, Input>(
  schema: z.ZodType<Input, Values>,
  getInitialValues: () => NoInfer<Values>,
): Form<Values, Input> => {
  const [initialValues] = useState(getInitialValues);
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
};

/** Sets a value as if the owner had entered it: the form turns dirty and a shown error updates. */
export const setFieldValue = <Values extends FieldValues, Input, Name extends FieldPath<Values>>(
  form: Form<Values, Input>,
  name: Name,
  value: PathValue<Values, Name>,
): void =>
  form.setValue(name, value, {
    shouldDirty: true,
    shouldValidate: form.getFieldState(name).invalid,
  });

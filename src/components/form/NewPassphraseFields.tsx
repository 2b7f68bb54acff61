import type { Form } from "../../hooks/use-schema-form";
import { MIN_PASSPHRASE_LENGTH, type NewPassphraseValues } from "../../validation/passphrase-forms";

import { SecretField } from "./text-fields";

type Props = { form: Form<NewPassphraseValues, NewPassphraseValues> };

export const NewPassphraseFields = ({ form }: Props) => (
  <>
    <SecretField
      form={form}
      name="passphrase"
      nextName="confirmation"
      label="Passphrase"
      hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. A few unrelated words work well.`}
    />
    <SecretField form={form} name="confirmation" label="Passphrase again" />
  </>
);

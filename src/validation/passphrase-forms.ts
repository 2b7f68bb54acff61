import { z } from "zod";

import { normalizeVaultCode, VAULT_CODE_LENGTH, VAULT_CODE_PATTERN } from "../utils/vault-code";

export const MIN_PASSPHRASE_LENGTH = 12;

export const newPassphraseFormSchema = z
  .object({
    passphrase: z
      .string()
      .refine(
        (text) => [...text.normalize("NFKC")].length >= MIN_PASSPHRASE_LENGTH,
        `Use at least ${MIN_PASSPHRASE_LENGTH} characters`,
      ),
    confirmation: z.string(),
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ["confirmation"],
    message: "The passphrases don't match",
  });

export type NewPassphraseValues = z.output<typeof newPassphraseFormSchema>;

export const passphraseFormSchema = z.object({
  passphrase: z.string().min(1, "Enter the passphrase"),
});

export const joinVaultFormSchema = passphraseFormSchema.extend({
  code: z
    .string()
    .overwrite(normalizeVaultCode)
    .length(VAULT_CODE_LENGTH, `A vault code has ${VAULT_CODE_LENGTH} letters and digits`)
    .regex(VAULT_CODE_PATTERN, "A vault code has only digits and letters other than U"),
});

export type JoinVaultInput = z.output<typeof joinVaultFormSchema>;

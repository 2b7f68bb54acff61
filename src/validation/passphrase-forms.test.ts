import { joinVaultFormSchema, newPassphraseFormSchema } from "./passphrase-forms";

it("reads a vault code whatever its case, separators and look-alike letters", () => {
  const { code } = joinVaultFormSchema.parse({
    code: " oIl3-4567 89ab—cdef ghjk mnpq",
    passphrase: "x",
  });

  expect(code).toBe("0113456789ABCDEFGHJKMNPQ");
});

it.each([
  [11, false],
  [12, true],
])("for a passphrase of %i characters, success is %s", (length, expectedSuccess) => {
  const passphrase = "x".repeat(length);

  expect(newPassphraseFormSchema.safeParse({ passphrase, confirmation: passphrase }).success).toBe(
    expectedSuccess,
  );
});

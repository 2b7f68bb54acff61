import { act } from "react";

import { createMemorySyncServer } from "../../../dev/stand-ins/memory-sync-server";
import { expectText, fill, openSettingsRow, press } from "../../../test/support/app-driver";
import { createProPhone, PASSPHRASE } from "../../../test/support/synced-phones";

const submitPassphrases = async (adapters, confirmation = PASSPHRASE) => {
  await openSettingsRow(adapters, /^Backup and sync/);
  await press("Create vault");
  await fill("Passphrase", PASSPHRASE);
  await fill("Passphrase again", confirmation);
  await press("Create vault");
};

it("shows the new vault's code in six groups of four", async () => {
  const { adapters } = await createProPhone(createMemorySyncServer());

  await submitPassphrases(adapters);

  await expectText(/^([0-9A-Z]{4}\s?){6}$/);
});

it("requires the same passphrase twice", async () => {
  const { adapters } = await createProPhone(createMemorySyncServer());

  await submitPassphrases(adapters, "brass and walnut stick");

  await expectText("The passphrases don't match");
});

it("creates no vault when key derivation is cancelled", async () => {
  const server = createMemorySyncServer();
  const { adapters } = await createProPhone(server);
  const nextStep = Promise.withResolvers();
  const deriveArgon2id = async (request) => {
    request.onProgress(0.1);
    await nextStep.promise;
    request.onProgress(0.2);
    return adapters.crypto.deriveArgon2id(request);
  };
  await submitPassphrases({ ...adapters, crypto: { ...adapters.crypto, deriveArgon2id } });

  await press("Cancel");
  await act(() => nextStep.resolve());

  await expectText("Cancelled. Nothing was changed.");
  expect(server.vaults.size).toBe(0);
});

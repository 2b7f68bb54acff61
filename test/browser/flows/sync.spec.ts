import { expect } from "@playwright/test";

import { ARGON2_PARAMETERS } from "../../../src/services/sync/key-derivation";
import vector from "../../support/sync-vector.json";
import { createAppDriver } from "../support/app-driver";
import { fillNewPassphrase, openBackup, PASSPHRASE, test } from "../support/vault-steps";

test("two browser contexts sync through the real server", async ({
  app: first,
  browser,
  serverUrl,
}) => {
  await first.launch({ log: "demo", serverUrl });
  await openBackup(first);
  await first.press("Create vault");
  await fillNewPassphrase(first);
  await first.press("Create vault");
  const code = await first.page.getByTestId("vault-code").innerText();
  await first.press("Done");
  await first.expectText("Up to date");

  const second = createAppDriver(await (await browser.newContext()).newPage());
  await second.launch({ serverUrl });
  await openBackup(second);
  await second.press(/^Buy Pro/);
  await second.press(/^Backup and sync/);
  await second.press("Join vault");
  await second.fill("Vault code", code.toLowerCase());
  await second.fill("Passphrase", PASSPHRASE);
  await second.press("Join vault");
  await second.expectText("Up to date");
  await second.reload();

  await second.expectLabel("Rounds on hand: 3,000");
  await second.expectLabel("Sessions: 31");
});

test("the expo-crypto adapter matches the pinned key and record format", async ({ app, page }) => {
  await app.launch();

  const result = await page.evaluate(
    async ({ parameters, code, passphrase, vaultId, encryptedRecord }) => {
      const { crypto } = globalThis.standIns;
      const encodeText = (text) => new TextEncoder().encode(text);
      const key = await crypto.deriveArgon2id({
        ...parameters,
        password: encodeText(passphrase.normalize("NFKC")),
        salt: encodeText(code),
      });
      const { recordId, updatedAt, ciphertext } = encryptedRecord;
      const cipher = await crypto.createCipher(key);
      const plaintext = await cipher.decrypt(
        Uint8Array.fromBase64(ciphertext),
        encodeText(`1|${vaultId}|${recordId}|${updatedAt}|false`),
      );
      return { key: key.toHex(), record: JSON.parse(new TextDecoder().decode(plaintext)) };
    },
    { ...vector, parameters: ARGON2_PARAMETERS },
  );

  expect(result).toEqual({ key: vector.key, record: { schemaVersion: 1, ...vector.record } });
});

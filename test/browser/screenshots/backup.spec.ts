import { fillNewPassphrase, openBackup, PASSPHRASE, test } from "../support/vault-steps";

test("backup and sync", async ({ app, capture, serverUrl }) => {
  await app.launch({ log: "demo", serverUrl });
  await openBackup(app);
  await capture("backup-off");
  await app.press("Create vault");
  await fillNewPassphrase(app);
  await capture("create-vault");
  await app.press("Create vault");
  await app.expectText("Write it down");
  await capture("vault-code");
  await app.press("Done");
  await app.expectText("Up to date");
  await capture("backup-up-to-date");
  await app.press("Delete the backup");
  await capture("backup-delete-dialog");
  await app.press("Cancel");
  await app.press("Leave vault");
  await capture("backup-leave-dialog");
  await app.press("Cancel");
  await app.scrollTo("Up to date");

  const faultsByName = {
    waiting: "unreachable",
    "vault-full": "vaultFull",
    error: "rejected",
    removed: "unauthorized",
  };
  for (const [name, fault] of Object.entries(faultsByName)) {
    await app.callStandIn("syncApi", "setFault", fault);
    await app.press("Sync now");
    await capture(`backup-${name}`);
  }
  await app.callStandIn("syncApi", "setFault", null);
  await app.press("Rejoin vault");
  await app.fill("Passphrase", "not the passphrase");
  await app.press("Join vault");
  await app.expectText("Passphrase incorrect");
  await capture("join-vault-incorrect");
  await app.fill("Passphrase", PASSPHRASE);
  await app.press("Join vault");
  await app.expectText("Up to date");

  await app.page.evaluate(() => {
    const { crypto } = globalThis.standIns;
    const { createCipher } = crypto;
    const decrypt = () => Promise.reject(new Error("The authentication tag does not match"));
    crypto.createCipher = async (key) => ({ ...(await createCipher(key)), decrypt });
  });
  await app.press("Sync now");
  await app.expectText("Sync finished.");
  await capture("backup-records-skipped");

  await app.page.evaluate(() => {
    const decrypt = async () => new TextEncoder().encode('{"schemaVersion":2}');
    globalThis.standIns.crypto.createCipher = async () => ({ decrypt });
  });
  await app.press("Sync now");
  await capture("backup-update-needed");
  await app.page.evaluate(() => {
    globalThis.standIns.syncApi.getChanges = () => new Promise(() => {});
  });
  await app.press("Sync now");
  await capture("backup-syncing");

  await app.launch({ log: "demo", serverUrl, store: "lapsed" });
  await app.expectText("Backup has stopped");
  await capture("home-backup-stopped");
  await app.press("Open backup");
  await capture("backup-paused");
});

test("transfer file", async ({ app, capture, page }, testInfo) => {
  await app.launch({ log: "demo" });
  await app.press("Settings");
  await app.press(/^Transfer file/);
  await capture("transfer");
  await app.press("Save a file");
  await fillNewPassphrase(app);
  await capture("transfer-save");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    app.press("Encrypt and share"),
  ]);
  const filePath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(filePath);

  const pickFile = async (pickedPath) => {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.press("Restore")]);
    await chooser.setFiles(pickedPath);
  };
  await app.launch();
  await app.press("Settings");
  await app.press(/^Transfer file/);
  await pickFile("package.json");
  await capture("restore-foreign-file");
  await pickFile(filePath);
  await app.fill("Passphrase", PASSPHRASE);
  await capture("restore-passphrase");
  await app.press("Open file");
  await app.expectText("In this file");
  await capture("restore-preview");
  await page.evaluate(() =>
    globalThis.standIns.database.interceptNext(
      "BEGIN",
      () => new Promise((resolve) => setTimeout(resolve, 3_000)),
    ),
  );
  await app.press("Merge into my log");
  await capture("restore-progress");
  await app.expectText(/^Restored/);
  await app.reload();
  await app.expectText(/2 photos/);
});

test("key derivation", async ({ app, capture, page }) => {
  await app.launch({ log: "demo" });
  await page.evaluate(() => {
    globalThis.standIns.crypto.deriveArgon2id = ({ onProgress }) =>
      new Promise(() => onProgress(0.4));
  });
  await openBackup(app);
  await app.press("Create vault");
  await fillNewPassphrase(app);
  await app.press("Create vault");
  await capture("create-vault-progress");
});

test("a lot that a merge has overdrawn", async ({ app, capture, page }) => {
  await app.launch({ log: "demo" });
  await page.evaluate(async () => {
    const connection = await globalThis.standIns.database.openConnection();
    await connection.execute(`UPDATE ammoAdjustments SET delta = delta - 110
      WHERE reason = 'received' AND lotId = (SELECT id FROM ammoLots WHERE brand = 'Hornady')`);
  });
  await app.reload();
  await app.press(/^Hornady/);
  await app.expectText("60 rounds short");
  await capture("ammo-detail-shortfall");
});

import { expectText, openSettingsRow, press } from "../../../test/support/app-driver";
import { createSyncedPhones } from "../../../test/support/synced-phones";

const openBackupInVault = async () => {
  const phones = await createSyncedPhones();
  await openSettingsRow(phones.first.adapters, /^Backup and sync/);
  await expectText("Up to date");
  return phones;
};

it("reports that Sync now has finished", async () => {
  await openBackupInVault();

  await press("Sync now");

  await expectText("Sync finished.");
});

it("reports why Sync now has failed", async () => {
  const { first } = await openBackupInVault();
  first.adapters.syncApi.setFault("unreachable");

  await press("Sync now");

  await expectText("Waiting for connection.");
});

it("offers to rejoin after another phone deleted the vault", async () => {
  const { second } = await openBackupInVault();
  await second.sync.deleteVault();

  await press("Sync now");

  await expectText("Rejoin vault");
});

it("leaves the vault without a connection", async () => {
  const { first } = await openBackupInVault();
  first.adapters.syncApi.setFault("unreachable");
  await press("Leave vault");

  await press("Leave");

  await expectText("Backup is off");
});

it("stays in the vault when the backup cannot be deleted", async () => {
  const { first } = await openBackupInVault();
  first.adapters.syncApi.setFault("unreachable");
  await press("Delete the backup");

  await press("Delete");

  await expectText(/^No connection to the server/);
  await expectText("Leave vault");
});

import {
  expectLabel,
  expectText,
  fill,
  openSettingsRow,
  press,
} from "../../../test/support/app-driver";
import {
  createProPhone,
  createSyncedPhones,
  PASSPHRASE,
} from "../../../test/support/synced-phones";

const openFilledForm = async () => {
  const { server, code } = await createSyncedPhones();
  const { adapters } = await createProPhone(server);
  await openSettingsRow(adapters, /^Backup and sync/);
  await press("Join vault");
  await fill("Vault code", code.toLowerCase());
  await fill("Passphrase", PASSPHRASE);
  return adapters;
};

it("shows the vault's records after joining", async () => {
  await openFilledForm();

  await press("Join vault");

  await expectText("Up to date");
  await press("Back");
  await press("Back");
  await expectLabel("Rounds on hand: 500");
});

it.each([
  ["Vault code", "0000-0000-0000-0000-0000-0000", "No vault has this code"],
  ["Vault code", "0000-0000", "A vault code has 24 letters and digits"],
  ["Passphrase", "another passphrase", "Passphrase incorrect"],
])("explains a wrong %s of %j", async (label, text, expectedMessage) => {
  await openFilledForm();
  await fill(label, text);

  await press("Join vault");

  await expectText(expectedMessage);
});

it("says when the server cannot be reached", async () => {
  const { syncApi } = await openFilledForm();
  syncApi.setFault("unreachable");

  await press("Join vault");

  await expectText(/^No connection to the server/);
});

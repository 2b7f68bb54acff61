import {
  expectLabel,
  expectText,
  fill,
  openSettingsRow,
  press,
} from "../../../test/support/app-driver";
import { createCsvFile } from "../../../test/support/import-files";
import { createStockedLog } from "../../../test/support/stocked-log";
import { PASSPHRASE } from "../../../test/support/synced-phones";
import { createTestAdapters } from "../../../test/support/test-services";

const createTransferFile = async () => {
  const { services } = await createStockedLog();
  await services.transfer.saveFile(PASSPHRASE);
  return services.adapters.documents.listSharedFiles()[0];
};

const pickOnFreshInstall = async (file) => {
  const adapters = createTestAdapters();
  adapters.documents.setFileToPick(file);
  await openSettingsRow(adapters, /^Transfer file/);
  await press("Restore");
};

it("shows the date after a file is saved", async () => {
  await openSettingsRow((await createStockedLog()).services.adapters, /^Transfer file/);
  await press("Save a file");
  await fill("Passphrase", PASSPHRASE);
  await fill("Passphrase again", PASSPHRASE);

  await press("Encrypt and share");

  await expectText("Last saved Oct 15, 2026");
});

it("shows the restored log on Home", async () => {
  await pickOnFreshInstall(await createTransferFile());
  await fill("Passphrase", PASSPHRASE);
  await press("Open file");

  await press("Merge into my log");

  await expectLabel("Rounds on hand: 500");
});

it("says that the passphrase is incorrect", async () => {
  await pickOnFreshInstall(await createTransferFile());
  await fill("Passphrase", "another passphrase");

  await press("Open file");

  await expectText("Passphrase incorrect");
});

it("refuses a foreign file before asking for a passphrase", async () => {
  await pickOnFreshInstall(createCsvFile(["Make,Model"]));

  await expectText("This isn't a RangeTally transfer file.");
});

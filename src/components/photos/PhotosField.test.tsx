import { waitFor } from "@testing-library/react-native";

import {
  expectLabel,
  expectNoText,
  expectText,
  press,
  renderApp,
} from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";
import { createDraftPhoto, listPhotoFiles } from "../../../test/support/test-services";

const editSessionWithPhotos = async (photoCount) => {
  const { services, logRounds } = await createStockedLog();
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => createDraftPhoto(services)),
  );
  await logRounds(50, { photos });
  await renderApp(services.adapters);
  await press(/^Range session/);
  await press("Edit");
  return { services, photos };
};

const takePhoto = async () => {
  await press("Add photo");
  await press("Take photo");
  await press("Use photo");
};

it("shows a new photo on Session Detail", async () => {
  await editSessionWithPhotos(1);

  await takePhoto();
  await press("Save session");

  await expectText("Targets");
  await expectLabel("Photo 2 of 2");
});

it("keeps exactly the saved files when an edit is discarded", async () => {
  const { services, photos } = await editSessionWithPhotos(1);
  await press("Remove photo 1");
  await takePhoto();

  await press("Back");
  await press("Discard");

  await waitFor(async () => expect(await listPhotoFiles(services)).toEqual([photos[0].localPath]));
});

it("offers no eleventh photo", async () => {
  await editSessionWithPhotos(10);

  await expectText(/^10 photos is the limit/);
  expectNoText("Add photo");
});

it("explains a full disk", async () => {
  const { services } = await editSessionWithPhotos(0);
  services.adapters.files.setDiskFull(true);

  await takePhoto();

  await expectText(/out of storage/);
});

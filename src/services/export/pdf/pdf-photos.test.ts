import {
  createExportFile,
  createProLog,
  exportPdfHtml,
} from "../../../../test/support/exported-files";
import { createDraftPhoto, saveFirearm } from "../../../../test/support/test-services";

import { getPhotoLongEdge } from "./pdf-photos";

const WITH_PHOTOS = { format: "pdf", includesPhotos: true };

const createLogWithPhotos = async () => {
  const { services, firearm, logRounds } = await createProLog();
  const photo = await createDraftPhoto(services, "firearm");
  await saveFirearm(services, { ...firearm, photos: [photo] });
  await logRounds(50, { photos: [await createDraftPhoto(services, "target")] });
  return { services, photo };
};

it("holds no photo unless asked", async () => {
  const { services } = await createLogWithPhotos();

  expect(await exportPdfHtml(services)).not.toContain("<img");
});

it("embeds firearm photos, and no target photos", async () => {
  const { services } = await createLogWithPhotos();

  const html = await exportPdfHtml(services, WITH_PHOTOS);

  expect(html.match(/data:image[^"]+/g)).toEqual([`data:image/jpeg;base64,${btoa("firearm")}`]);
});

it("downscales a photo", async () => {
  const { services } = await createLogWithPhotos();
  const reencodeImage = jest.spyOn(services.adapters.images, "reencodeImage");

  await createExportFile(services, WITH_PHOTOS);

  expect(await reencodeImage.mock.results[0].value).toMatchObject({ width: 900, height: 675 });
});

it.each([
  [1, 900],
  [40, 900],
  [160, 450],
  [300, 329],
])("gives %i photos a long edge of %i pixels", (photoCount, expected) => {
  expect(getPhotoLongEdge(photoCount)).toBe(expected);
});

it("leaves no downscaled copy behind", async () => {
  const { services } = await createLogWithPhotos();

  const { path } = await createExportFile(services, WITH_PHOTOS);

  expect(await services.adapters.files.listFiles("temporary")).toEqual([path]);
});

it("reports each photo as a step", async () => {
  const { services } = await createLogWithPhotos();
  const labels = [];

  await createExportFile(services, WITH_PHOTOS, async ({ label }) => labels.push(label));

  expect(labels).toEqual(["Reading your records", "Adding photo 1 of 1", "Laying out pages"]);
});

it("names the firearm whose photo file is missing", async () => {
  const { services, photo } = await createLogWithPhotos();
  await services.adapters.files.deleteFile(photo.localPath);

  await expect(createExportFile(services, WITH_PHOTOS)).rejects.toMatchObject({
    userMessage: expect.stringContaining("A photo of Glock 19 is missing"),
  });
});

it("refuses more than 300 photos", async () => {
  const { services } = await createLogWithPhotos();
  for (let firearmIndex = 0; firearmIndex < 30; firearmIndex += 1) {
    const photos = await Promise.all(Array.from({ length: 10 }, () => createDraftPhoto(services)));
    await saveFirearm(services, { photos });
  }

  await expect(createExportFile(services, WITH_PHOTOS)).rejects.toThrow(
    "photoCount=301 exceeds limit=300",
  );
});

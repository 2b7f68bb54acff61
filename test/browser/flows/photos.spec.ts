import { expect } from "@playwright/test";

import { fitPhotoSize } from "../../../src/domain/photo";
import { test } from "../support/app-driver";

// An APP1 segment whose GPS directory holds GPSLatitudeRef=N.
const GPS_SEGMENT = Buffer.from(
  "ffe10034457869660000" +
    "4d4d002a00000008" +
    "000188250004000000010000001a00000000" +
    "000100010002000000024e00000000000000",
  "hex",
);

test("re-encoding shrinks a photo uncropped and drops its GPS tags", async ({ app, page }) => {
  await app.launch();
  const sourceSize = { width: 4_000, height: 1_000 };
  const plainUri = await page.evaluate(
    (size) => Object.assign(document.createElement("canvas"), size).toDataURL("image/jpeg"),
    sourceSize,
  );
  const plainJpeg = Buffer.from(plainUri.split(",")[1], "base64");
  const taggedJpeg = Buffer.concat([plainJpeg.subarray(0, 2), GPS_SEGMENT, plainJpeg.subarray(2)]);

  const result = await page.evaluate(
    async ({ sourceUri, targetSize }) => {
      const { uri } = await globalThis.standIns.images.reencodeImage(sourceUri, () => targetSize);
      const blob = await (await fetch(uri)).blob();
      const { width, height } = await createImageBitmap(blob);
      return { width, height, hasExif: (await blob.text()).includes("Exif") };
    },
    {
      sourceUri: `data:image/jpeg;base64,${taggedJpeg.toString("base64")}`,
      targetSize: fitPhotoSize(sourceSize),
    },
  );

  expect(result).toEqual({ width: 2_048, height: 512, hasExif: false });
});

test("a swipe in the viewer moves to the next photo", async ({ app, page }) => {
  await app.launch({ log: "demo" });
  await app.press(/^Oak Ridge/);
  await app.press("Photo 1 of 2");

  await page.getByTestId("photo-viewport").hover();
  await page.mouse.down();
  await page.mouse.move(40, 420, { steps: 8 });
  await page.mouse.up();

  await app.expectText("Photo 2 of 2");
});

import { fitPhotoSize } from "./photo";

it.each([
  [4_000, 1_000, 2_048, 512],
  [3_000, 4_000, 1_536, 2_048],
  [800, 600, 800, 600],
])("fits %i by %i into %i by %i", (width, height, expectedWidth, expectedHeight) => {
  expect(fitPhotoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});

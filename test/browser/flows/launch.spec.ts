import { expect } from "@playwright/test";

import { test } from "../support/app-driver";

test("launch evaluates no catalogue and no file format library", async ({ app, page }) => {
  await app.launch();
  await app.expectText("Add your first firearm");

  const moduleNames = await page.evaluate(() =>
    [...globalThis.__r.getModules().values()]
      .filter((module) => module.isInitialized)
      .map((module) => module.verboseName),
  );

  expect(moduleNames.filter((name) => /HomeScreen/.test(name))).toHaveLength(1);
  expect(moduleNames.filter((name) => /assets\/catalogs|papaparse|fflate/.test(name))).toEqual([]);
});

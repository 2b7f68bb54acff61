import { defineConfig } from "@playwright/test";

import { findChromium } from "./test/browser/support/find-chromium";

const PREVIEW_URL = `http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: "list",
  globalSetup: "./test/browser/support/warm-up-bundler.ts",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--use-fake-device-for-media-stream",
        "--use-fake-ui-for-media-stream",
        "--enable-unsafe-swiftshader",
      ],
    },
  },
  projects: [
    { name: "flows", testDir: "test/browser/flows" },
    { name: "screenshots", testDir: "test/browser/screenshots", use: { deviceScaleFactor: 2 } },
  ],
  // Two Metro servers in one checkout would clear each other's NativeWind cache.
  webServer: {
    command: "npm run dev:app",
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});

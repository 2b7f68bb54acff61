import { defineConfig } from "@playwright/test";

import { findChromium } from "./test/browser/support/find-chromium";

const PREVIEW_URL = `http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`;

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 20 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const createScreenshotProject = (
  outputDirectory: string,
  { viewport, insets }: typeof PHONE,
  fontScale?: number,
) => ({
  name: outputDirectory.replace("/", "-"),
  testDir: "test/browser/screenshots",
  use: { viewport, deviceScaleFactor: 2 },
  metadata: { outputDirectory, insets, fontScale },
});

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: "list",
  globalSetup: "./test/browser/support/warm-up-bundler.ts",
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE.viewport,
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
    createScreenshotProject("screenshots", PHONE),
    createScreenshotProject("screenshots/small", SMALL_PHONE),
    createScreenshotProject("screenshots/large-text", PHONE, 2),
  ],
  // Two Metro servers in one checkout would clear each other's NativeWind cache.
  webServer: {
    command: "npm run dev:app",
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});

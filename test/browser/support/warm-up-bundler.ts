import { chromium } from "@playwright/test";

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

/** Metro builds on the first request, which must not count against a test's timeout. */
export default async function warmUpBundler(config) {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  page.setDefaultTimeout(FIRST_BUNDLE_TIMEOUT_MS);
  await Promise.race([
    page.goto(baseURL).then(() => page.getByRole("tab", { name: "Home" }).waitFor()),
    page.waitForEvent("pageerror").then((error) => Promise.reject(error)),
    page
      .waitForResponse((response) => response.status() >= 500)
      .then((response) => Promise.reject(new Error(`Metro failed to build url=${response.url()}`))),
  ]).finally(() => browser.close());
}

import { expect, test as base } from "@playwright/test";

import { createCapture } from "./capture";

const LAUNCH_TIMEOUT_MS = 90_000;

/** Operates the preview by roles and labels, as a screen reader user would. */
export const createAppDriver = (page) => {
  const getControl = (role, name) =>
    page.getByRole(role, { name, exact: typeof name === "string" }).first();
  const getText = (text) =>
    page
      .getByText(text, { exact: typeof text === "string" })
      .filter({ visible: true })
      .first();
  const press = (name, role = "button") => getControl(role, name).click();

  const fill = (label, text) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);

  const waitForLaunch = () =>
    Promise.race([
      page.getByRole("heading").first().waitFor({ timeout: LAUNCH_TIMEOUT_MS }),
      page.waitForEvent("pageerror", { timeout: 0 }).then((error) => Promise.reject(error)),
    ]);

  return {
    page,
    getControl,
    launch: async (options = {}) => {
      await page.goto(`/?${new URLSearchParams(options)}`);
      await waitForLaunch();
    },
    reload: async () => {
      await page.reload();
      await waitForLaunch();
    },
    press,
    openTab: (name) => getControl("tab", name).click(),
    fill,
    pickDate: async (fieldName, text) => {
      await press(fieldName);
      await fill("Picker value", text);
      await press("Done");
    },
    expectText: (text) => expect(getText(text)).toBeVisible(),
    expectLabel: (label) =>
      expect(page.getByLabel(label, { exact: true }).filter({ visible: true })).toBeVisible(),
    scrollTo: (text) =>
      getText(text).evaluate((element) => element.scrollIntoView({ block: "center" })),
    /** The preview derives its app state from the page's visibility. */
    setVisibility: (state) =>
      page.evaluate((value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      }, state),
    /** Calls a method of one of the development entry's stand-ins. */
    callStandIn: (name, method, ...args) =>
      page.evaluate((call) => globalThis.standIns[call.name][call.method](...call.args), {
        name,
        method,
        args,
      }),
  };
};

export const test = base.extend({
  app: async ({ page }, provideFixture) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));

    await provideFixture(createAppDriver(page));

    expect(errors).toEqual([]);
  },

  capture: async ({ page }, provideFixture, { project }) =>
    provideFixture(await createCapture(page, project.metadata)),
});

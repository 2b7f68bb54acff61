import { expect } from "@playwright/test";

import { test } from "../support/app-driver";

const SMALL_PHONE = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 253;

test.use({ viewport: SMALL_PHONE });

// A browser has no on-screen keyboard. A shorter window leaves the layout the same space.
const typeAboveKeyboard = async (app, label, text) => {
  await app.fill(label, text);
  await app.page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT });
};

test.beforeEach(({ app }) => app.launch({ log: "demo" }));

test("a form keeps the focused field above the keyboard", async ({ app, page }) => {
  await app.press("Repeat last");

  await typeAboveKeyboard(app, "Rounds", "75");

  await expect(page.locator("input:focus")).toBeInViewport({ ratio: 1 });
});

test("a dialog keeps the focused field above the keyboard", async ({ app, page }) => {
  await app.press("Settings");
  await app.press("Delete all data");

  await typeAboveKeyboard(app, "Type DELETE to confirm", "DEL");

  await expect(page.locator("input:focus")).toBeInViewport({ ratio: 1 });
});

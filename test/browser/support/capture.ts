import { expect } from "@playwright/test";

import { findContrastProblems } from "./contrast-problems";
import { findLayoutProblems } from "./layout-problems";

const TRANSITION_MS = 650;
const MIN_TARGET_SIZE = 47.5;
const MIN_CONTRAST_RATIO = 4.5;

/** Browsers have no system text size, so this scales each text as far as its props allow. */
const scaleText = (fontScale) => {
  for (const element of document.querySelectorAll(".font-display, .font-body")) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
      fiber = fiber.return;
    }
    if (!element.dataset.isScaled) {
      const scale = Math.min(fontScale, fiber?.memoizedProps.maxFontSizeMultiplier ?? fontScale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      element.dataset.isScaled = "true";
    }
  }
};

/** Returns the function that saves a screenshot and checks its layout. */
export const createCapture = async (page, { outputDirectory, fontScale, insets }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });

  return async (name) => {
    await page.waitForTimeout(TRANSITION_MS);
    if (fontScale) {
      await page.evaluate(scaleText, fontScale);
    }
    await page.screenshot({
      path: `${outputDirectory}/${name}.png`,
      style: ".__expo_fast_refresh { display: none }",
    });
    expect.soft(await page.evaluate(findLayoutProblems, MIN_TARGET_SIZE), name).toEqual([]);
    expect.soft(await page.evaluate(findContrastProblems, MIN_CONTRAST_RATIO), name).toEqual([]);
  };
};

import { expect } from "@playwright/test";

const TRANSITION_MS = 450;
const MIN_TARGET_SIZE = 47.5;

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

/** Lists controls that are too small for a thumb, and text that leaves the screen. */
const findLayoutProblems = (minSize) => {
  const listVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const describeElement = (element) => element.ariaLabel ?? element.textContent;

  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" ||
      isInHorizontalScroller(element.parentElement));

  // A chart's column is narrow, but makes up for it in height.
  const smallControls = listVisible("input, [role=button], [role=tab], [aria-checked]").filter(
    (element) => {
      const { width, height } = element.getBoundingClientRect();
      return height < minSize || width * height < minSize ** 2;
    },
  );
  const overflowingTexts = listVisible(".font-display, .font-body").filter(
    (element) =>
      element.getBoundingClientRect().right > innerWidth && !isInHorizontalScroller(element),
  );
  return [
    ...smallControls.map((element) => `small: ${describeElement(element)}`),
    ...overflowingTexts.map((element) => `overflowing: ${describeElement(element)}`),
  ];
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
  };
};

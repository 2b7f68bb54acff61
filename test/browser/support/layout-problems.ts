/** Runs in the page, so it can use nothing from outside its own body. */
export const findLayoutProblems = (minSize) => {
  const listVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const describeElement = (element) => element.ariaLabel ?? element.textContent;

  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" ||
      isInHorizontalScroller(element.parentElement));

  const controls = listVisible("input, textarea, [role=button], [role=tab], [aria-checked]");
  // A chart's column is narrow, but makes up for it in height.
  const smallControls = controls.filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return height < minSize || width * height < minSize ** 2;
  });
  const unlabelledControls = controls.filter((element) => !describeElement(element));
  // A clipped number reads as a smaller one.
  const clippedNumbers = listVisible("[inputmode=numeric], [inputmode=decimal]").filter(
    (element) => element.scrollWidth > element.clientWidth,
  );
  const texts = listVisible(".font-display, .font-body");
  const overflowingTexts = texts.filter(
    (element) =>
      element.getBoundingClientRect().right > innerWidth && !isInHorizontalScroller(element),
  );
  return [
    ...smallControls.map((element) => `small: ${describeElement(element)}`),
    ...unlabelledControls.map((element) => `unlabelled: ${element.outerHTML}`),
    ...clippedNumbers.map((element) => `clipped: ${describeElement(element)}`),
    ...overflowingTexts.map((element) => `overflowing: ${describeElement(element)}`),
  ];
};

/** Runs in the page, so it can use nothing from outside its own body. */
export const findContrastProblems = (minRatio) => {
  const parseColor = (color) => color.match(/[\d.]+/g).map(Number);

  const getBackground = (element) => {
    const [red, green, blue, alpha = 1] = parseColor(getComputedStyle(element).backgroundColor);
    const channels = [red, green, blue];
    return alpha === 1
      ? channels
      : getBackground(element.parentElement).map(
          (parentChannel, index) => channels[index] * alpha + parentChannel * (1 - alpha),
        );
  };

  // Relative luminance and contrast ratio as WCAG 2 defines them.
  const getLuminance = (channels) => {
    const [red, green, blue] = channels
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  };

  const getContrastRatio = (element) => {
    const textColor = parseColor(getComputedStyle(element).color);
    const luminances = [textColor, getBackground(element)].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  };

  return [...document.querySelectorAll(".font-display, .font-body")]
    .filter((element) => element.checkVisibility() && getContrastRatio(element) < minRatio)
    .map((element) => `low contrast: ${element.textContent}`);
};

import nativeWindPreset from "nativewind/preset";
import type { Config } from "tailwindcss";

import { COLORS, FONT_FAMILIES, TYPE_SCALE } from "./src/theme/tokens";

const fontSize = Object.fromEntries(
  Object.entries(TYPE_SCALE).map(([name, size]) => [
    name,
    [`${size.fontSize}px`, `${size.lineHeight}px`],
  ]),
);

export default {
  content: ["./src/**/*.{ts,tsx}"],
  darkMode: "class",
  presets: [nativeWindPreset],
  theme: {
    colors: { ...COLORS, transparent: "transparent" },
    fontFamily: FONT_FAMILIES,
    fontSize,
  },
} as Config;

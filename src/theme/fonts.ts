import bodyFont from "../../assets/fonts/IBMPlexMono-Regular.ttf";
import displayFont from "../../assets/fonts/VT323-Regular.ttf";

import { FONT_FAMILIES } from "./tokens";

export const FONT_ASSETS = {
  [FONT_FAMILIES.display]: displayFont,
  [FONT_FAMILIES.body]: bodyFont,
};

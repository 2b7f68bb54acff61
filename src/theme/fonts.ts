import { FONT_FAMILIES } from "./tokens";
import bodyFont from "../../assets/fonts/IBMPlexMono-Regular.ttf";
import displayFont from "../../assets/fonts/VT323-Regular.ttf";

export const FONT_ASSETS = {
  [FONT_FAMILIES.display]: displayFont,
  [FONT_FAMILIES.body]: bodyFont,
};

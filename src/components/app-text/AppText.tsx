import type { Ref } from "react";
import { PixelRatio, Platform, Text, type TextInstance, type TextProps } from "react-native";

import { type ColorName, COLORS } from "../../theme/tokens";

// The display sizes are large already, so they grow less with the system's text size.
const VARIANTS = {
  hero: { className: "font-display text-hero", maxScale: 1.3 },
  title: { className: "font-display text-title", maxScale: 1.3 },
  heading: { className: "font-display text-heading", maxScale: 1.4 },
  name: { className: "font-display text-name", maxScale: 1.5 },
  section: { className: "font-display text-section", maxScale: 1.5 },
  badge: { className: "font-display text-badge", maxScale: 1.7 },
  // For text that is copied by hand: in the display font, M and H look alike.
  code: { className: "font-body text-name", maxScale: 1.2 },
  input: { className: "font-body text-input", maxScale: 2 },
  body: { className: "font-body text-body", maxScale: 2 },
  meta: { className: "font-body text-meta", maxScale: 2 },
  label: { className: "font-body text-label uppercase", maxScale: 2 },
};

const GLOW_RADIUS = 6;

const GLOW_STYLE = {
  textShadowColor: `${COLORS.primary}59`,
  textShadowOffset: { width: 0, height: 0 },
  // Android reads the radius in pixels, not in points.
  textShadowRadius: GLOW_RADIUS * (Platform.OS === "android" ? PixelRatio.get() : 1),
};

export type TextVariant = keyof typeof VARIANTS;

type Props = Omit<TextProps, "style"> & {
  ref?: Ref<TextInstance>;
  variant?: TextVariant;
  color?: ColorName;
  hasGlow?: boolean;
  className?: string;
};

export const AppText = ({
  variant = "body",
  color = "foreground",
  hasGlow = false,
  className = "",
  ...textProps
}: Props) => (
  <Text
    className={`${VARIANTS[variant].className} ${className}`}

    maxFontSizeMultiplier={VARIANTS[variant].maxScale}
    {...textProps}
    // Last, because a list passes its own `style` to its empty component.
    style={[{ color: COLORS[color] }, hasGlow && GLOW_STYLE]}
  />
);

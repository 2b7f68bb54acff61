import { Pressable } from "react-native";

import { AppText } from "../app-text/AppText";
import { Icon } from "../icon/Icon";
import type { IconName } from "../icon/icon-paths";

const VARIANTS = {
  filled: { className: "bg-primary active:bg-chart", color: "background", text: "name" },
  outlined: {
    className: "border-2 border-outline active:bg-divider",
    color: "primary",
    text: "section",
  },
  destructive: {
    className: "border border-dashed border-danger active:bg-danger/20",
    color: "danger",
    text: "section",
  },
  plain: { className: "active:bg-divider", color: "primary", text: "section" },
} as const;

// Two buttons still share the action bar at this scale, which leaves the screen to its content.
const MAX_FONT_SCALE = 1.3;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName | "plus";
  /** Replaces `label` for screen readers where it would be ambiguous, as in a list. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  className?: string;
};

export const Button = ({
  label,
  onPress,
  variant = "filled",
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  className = "",
}: ButtonProps) => {
  const { color, text, className: variantClassName } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 flex-row items-center justify-center gap-2 px-3 py-1.5 ${variantClassName} ${isDisabled ? "opacity-50" : ""} ${className}`}
    >
      {icon === "plus" ? (
        <AppText variant={text} color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          +
        </AppText>
      ) : (
        icon && <Icon name={icon} color={color} size={18} />
      )}
      <AppText
        variant={text}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink text-center uppercase"
      >
        {label}
      </AppText>
    </Pressable>
  );
};

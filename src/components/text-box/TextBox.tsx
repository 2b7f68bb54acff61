import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputInstance, type TextInputProps, View } from "react-native";

import { COLORS, TYPE_SCALE } from "../../theme/tokens";
import { AppText } from "../app-text/AppText";
import { Icon } from "../icon/Icon";
import type { IconName } from "../icon/icon-paths";

const STATES = {
  idle: { className: "border border-outline p-px", promptColor: "muted" },
  focused: { className: "border-2 border-primary", promptColor: "primary" },
  invalid: { className: "border-2 border-danger", promptColor: "danger" },
} as const;

export type TextBoxProps = Omit<TextInputProps, "style" | "onFocus" | "onBlur"> & {
  ref?: Ref<TextInputInstance>;
  /** Replaces the `>` prompt. */
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Shows the value in the display font, for a screen's key number. */
  isLarge?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
};

export const TextBox = ({
  icon,
  unit,
  trailing,
  isInvalid = false,
  isLarge = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) => {
  const [focusState, setFocusState] = useState<"idle" | "focused">("idle");
  const { className, promptColor } = STATES[isInvalid ? "invalid" : focusState];

  return (
    <View className={`flex-row items-center bg-background ${className}`}>
      {/* The type scale's classes also set a line height, which misaligns an input on iOS. */}
      <TextInput
        className={`min-w-0 flex-1 pl-9 pr-3 text-foreground ${
          isLarge ? "font-display" : "font-body"
        } ${inputProps.multiline ? "min-h-28 py-3" : "min-h-12 py-0"}`}
        style={{ fontSize: TYPE_SCALE[isLarge ? "heading" : "input"].fontSize }}
        maxFontSizeMultiplier={isLarge ? 1.4 : 2}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        placeholderTextColor={COLORS.muted}
        selectionColor={COLORS.chart}
        cursorColor={COLORS.primary}
        keyboardAppearance="dark"
        autoComplete="off"
        autoCorrect={false}
        onFocus={() => {
          setFocusState("focused");
          onFocus?.();
        }}
        onBlur={() => {
          setFocusState("idle");
          onBlur?.();
        }}
        {...inputProps}
      />
      {/* The prompt lies over the input's padding, so a tap on it focuses the input. */}
      <View
        aria-hidden
        className={`pointer-events-none absolute left-0.5 top-0 w-9 items-center justify-center ${
          inputProps.multiline ? "h-12" : "bottom-0"
        }`}
      >
        {icon ? (
          <Icon name={icon} color={promptColor} size={18} />
        ) : (
          <AppText variant="name" color={promptColor}>
            {">"}
          </AppText>
        )}
      </View>
      {unit !== undefined && (
        <AppText variant="meta" color="muted" maxFontSizeMultiplier={1.4} className="pr-3">
          {unit}
        </AppText>
      )}
      {trailing}
    </View>
  );
};

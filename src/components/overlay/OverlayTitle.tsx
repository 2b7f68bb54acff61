import { useEffect, useRef } from "react";
import { AccessibilityInfo, type TextInstance } from "react-native";

import { type ColorName, TRANSITION_MS } from "../../theme/tokens";
import { AppText } from "../app-text/AppText";

type Props = { title: string; color?: ColorName; className?: string };

/** Takes the screen reader's focus, which was on a control that the overlay now hides. */
export const OverlayTitle = ({ title, color, className }: Props) => {
  const textRef = useRef<TextInstance>(null);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (textRef.current) {
        AccessibilityInfo.sendAccessibilityEvent?.(textRef.current, "focus");
      }
    }, TRANSITION_MS.short);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <AppText ref={textRef} role="heading" variant="heading" color={color} className={className}>
      {title}
    </AppText>
  );
};

import type { ReactNode, Ref } from "react";
import { View, type ViewInstance } from "react-native";

import { AppText } from "../app-text/AppText";
import { InlineMessage } from "../inline-message/InlineMessage";

export type FieldLabelProps = {
  label: string;
  /** The label then serves screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
};

type Props = FieldLabelProps & {
  ref?: Ref<ViewInstance>;
  error?: string;
  children: ReactNode;
  /** Shown last, such as suggestions. */
  footer?: ReactNode;
};

export const FieldFrame = ({ ref, label, isLabelHidden, hint, error, children, footer }: Props) => (
  <View ref={ref} collapsable={false} className="gap-1.5">
    {!isLabelHidden && (
      <AppText variant="label" color="muted">
        {label}
      </AppText>
    )}
    {children}
    {error !== undefined && <InlineMessage text={error} />}
    {error === undefined && hint !== undefined && (
      <AppText variant="meta" color="muted">
        {hint}
      </AppText>
    )}
    {footer}
  </View>
);

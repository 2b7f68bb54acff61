import { View } from "react-native";

import { AppText } from "../app-text/AppText";

const TONES = {
  danger: { className: "border-danger bg-danger", color: "background" },
  warning: { className: "border-warning", color: "warning" },
  primary: { className: "border-primary", color: "primary" },
  muted: { className: "border-outline", color: "muted" },
} as const;

export type BadgeTone = keyof typeof TONES;

type Props = { label: string; tone: BadgeTone };

export const Badge = ({ label, tone }: Props) => (
  <View className={`border px-1.5 ${TONES[tone].className}`}>
    <AppText variant="badge" color={TONES[tone].color} className="uppercase">
      {label}
    </AppText>
  </View>
);

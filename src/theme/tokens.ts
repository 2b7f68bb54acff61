export const COLORS = {
  background: "#0a0a0a",
  surface: "#0e1510",
  divider: "#1d3d26",
  outline: "#357a49",
  primary: "#33ff66",
  chart: "#239e45",
  foreground: "#d2f7da",
  muted: "#7fb58d",
  warning: "#ffb833",
  danger: "#ff6b5e",
} as const;

export type ColorName = keyof typeof COLORS;

export const FONT_FAMILIES = {
  display: "VT323-Regular",
  body: "IBMPlexMono-Regular",
} as const;

export const TYPE_SCALE = {
  hero: { fontSize: 42, lineHeight: 42 },
  title: { fontSize: 36, lineHeight: 36 },
  heading: { fontSize: 30, lineHeight: 30 },
  name: { fontSize: 24, lineHeight: 25 },
  section: { fontSize: 22, lineHeight: 24 },
  badge: { fontSize: 18, lineHeight: 18 },
  input: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 14, lineHeight: 20 },
  meta: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16 },
} as const;

export const TRANSITION_MS = { short: 180, long: 400 } as const;

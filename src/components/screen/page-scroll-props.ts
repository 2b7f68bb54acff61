/** Spread onto the scroll view or list that is a screen's body. */
export const PAGE_SCROLL_PROPS = {
  contentContainerStyle: { flexGrow: 1, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 20 },
  keyboardShouldPersistTaps: "handled",
  indicatorStyle: "white",
} as const;

import { useWindowDimensions } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { field: 12, button: 14, card: 16, sheet: 24, full: 999 } as const;

export const sizes = {
  listMargin: 20,
  cardMargin: 16,
  touchTarget: 44,
  listRowHeight: 56,
  cardRowHeight: 50,
  stateIcon: 32,
  /** From a list row's leading edge to its title: the margin, the state icon and a gap. */
  titleInset: 64,
  /** The height at the bottom of a list that the Undo bar can cover. */
  undoBarClearance: 72,
  separator: 1,
  columnWidth: 640,
  railWidth: 88,
  tabletMinWidth: 820,
  /** Excludes a phone in landscape. */
  tabletMinHeight: 500,
} as const;

export const shadows = {
  card: "0px 1px 4px rgba(12, 17, 14, 0.04)",
  control: "0px 1px 3px rgba(12, 17, 14, 0.16)",
  floating: "0px 8px 24px rgba(12, 17, 14, 0.2)",
} as const;

const LARGE_TEXT_MIN_FONT_SCALE = 1.3;

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= sizes.tabletMinWidth && height >= sizes.tabletMinHeight;
}

/** True when the system text size is so large that side-by-side text should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}

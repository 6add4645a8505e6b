import type { TextStyle } from "react-native";

// Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time.
export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export type FontWeight = keyof typeof fontFamilies;

const { regular, medium, semibold, bold } = fontFamilies;

export const typography = {
  figure: { fontFamily: bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  screenTitle: { fontFamily: bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  detailTitle: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: bold, fontSize: 16, lineHeight: 20 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: semibold, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** For screen titles, which start large, and for text inside a shape of fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.35;

/** Smaller headings stop growing at this size, so that none outgrows a larger one. */
const MAX_SUBHEADING_FONT_SIZE = 34;

export function getMaxFontScale(variant: TextVariant): number {
  const scale = MAX_SUBHEADING_FONT_SIZE / typography[variant].fontSize;
  return Math.min(Math.max(scale, MAX_COMPACT_FONT_SCALE), MAX_FONT_SCALE);
}

import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/theme";

/** The factor by which the system enlarges text that stops growing at `maxFontScale`. */
export function useFontScale(maxFontScale = MAX_FONT_SCALE): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}

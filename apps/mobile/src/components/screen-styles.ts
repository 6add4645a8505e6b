import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/theme";

/** Layout shared by the screen frames. A screen with its own list applies `column` to the rows. */
export const screenStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: sizes.columnWidth, alignSelf: "center" },
  tabletListPane: { width: "42%", minWidth: 360, maxWidth: 440 },
  cardStack: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.cardMargin,
    paddingTop: spacing.xs,
  },
});

import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, sizes } from "@/theme";

/** The distance from a card's leading edge to the label of a row that has an icon. */
export const CARD_LABEL_INSET = 50;

/**
 * The line above a card row. It lies just outside the row, so the card clips the line of whichever
 * row renders first, and no row needs to know its index.
 */
export function CardSeparator({ inset = CARD_LABEL_INSET }: { inset?: number }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.separator, { start: inset }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  separator: {
    position: "absolute",
    top: -sizes.separator,
    end: 0,
    height: sizes.separator,
    backgroundColor: colors.separator,
  },
}));

import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, sizes } from "@/theme";

/** The hairline along the bottom of a list row, from its title to its trailing edge. */
export function RowSeparator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

const useStyles = createThemedStyles((colors) => ({
  separator: {
    position: "absolute",
    start: sizes.titleInset,
    end: 0,
    bottom: 0,
    height: sizes.separator,
    backgroundColor: colors.separator,
  },
}));

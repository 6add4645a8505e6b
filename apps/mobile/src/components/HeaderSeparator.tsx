import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, sizes } from "@/theme";

/** Marks the edge where content scrolls under a fixed header. It adds no height. */
export function HeaderSeparator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

const useStyles = createThemedStyles((colors) => ({
  separator: {
    height: sizes.separator,
    marginTop: -sizes.separator,
    backgroundColor: colors.separator,
  },
}));

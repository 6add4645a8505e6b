import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

/** Extends into the sheet's padding, so that seven 44 pt targets fit a 320 pt screen. */
export function WeekRow(props: Omit<ViewProps, "style">): ReactElement {
  return <View style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -10 },
});

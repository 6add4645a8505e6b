import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, sizes, spacing } from "@/theme";

const TITLE_WIDTHS_BY_DAY = [
  ["46%", "62%"],
  ["54%", "38%", "66%"],
  ["42%", "58%"],
] as const;

/** The outline of a few days, shown while the archive loads. */
export function HistorySkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label="Loading history" role="progressbar" style={styles.container}>
      <View style={[styles.shape, styles.searchField]} />
      {TITLE_WIDTHS_BY_DAY.map((titleWidths, dayIndex) => (
        <View key={dayIndex} style={{ opacity: 1 - dayIndex / TITLE_WIDTHS_BY_DAY.length }}>
          <View style={[styles.shape, styles.heading]} />
          {titleWidths.map((width) => (
            <View key={width} style={styles.row}>
              <View style={[styles.shape, styles.icon]} />
              <View style={styles.texts}>
                <View style={[styles.shape, styles.title, { width }]} />
                <View style={[styles.shape, styles.metadata]} />
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, overflow: "hidden", paddingHorizontal: sizes.listMargin },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, height: sizes.listRowHeight },
  texts: { flex: 1, gap: spacing.sm },
  shape: { borderRadius: radii.full, backgroundColor: colors.fill },
  searchField: { height: sizes.touchTarget, marginBottom: spacing.xs, borderRadius: radii.field },
  heading: { width: 96, height: 16, marginTop: 18, marginBottom: 6 },
  icon: { width: sizes.stateIcon, height: sizes.stateIcon },
  title: { height: 14 },
  metadata: { width: 56, height: 10 },
}));

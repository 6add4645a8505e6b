import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { IconCircle } from "@/components/IconCircle";
import { Text } from "@/components/Text";
import type { Streaks } from "@/lib/statistics/metrics";
import { spacing } from "@/theme";

import { Figure } from "./Figure";

export function StreakCard({ currentDayCount, bestDayCount }: Streaks): ReactElement {
  return (
    <Card isPadded style={styles.card}>
      <IconCircle icon="flame" size={52} tone={currentDayCount > 0 ? "defer" : "neutral"} />
      <View style={styles.texts}>
        <Figure label="Current streak" unit="day" value={currentDayCount} />
        <Text color="textSecondary" variant="metadata">
          Best: {bestDayCount.toLocaleString()}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});

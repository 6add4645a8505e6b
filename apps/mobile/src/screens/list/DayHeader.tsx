import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { formatDate } from "@/lib/dates/format";
import { playThresholdHaptic } from "@/lib/haptics";
import { useToday } from "@/runtime/use-today";
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from "@/theme";

import { DayProgress } from "./DayProgress";
import { useListContext } from "./list-context";

const ADD_BUTTON_ACTIONS = [{ name: "addSeveral", label: "Add several tasks" }];

export function DayHeader(): ReactElement {
  const { controller } = useListContext();
  const today = useToday();

  function openSerialEntry(): void {
    playThresholdHaptic();
    controller.openEntry("serial");
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" variant="screenTitle">
            {formatDate(today, "weekday")}
          </Text>
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            variant="callout"
          >
            {formatDate(today, "monthDay")}
          </Text>
        </View>
        <IconButton
          accessibilityActions={ADD_BUTTON_ACTIONS}
          icon="add"
          label="Add a task"
          onAccessibilityAction={openSerialEntry}
          onLongPress={openSerialEntry}
          onPress={() => controller.openEntry("single")}
          size={sizes.touchTarget}
          tone="primary"
        />
      </View>
      <DayProgress today={today} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 10,
    paddingHorizontal: sizes.listMargin,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
});

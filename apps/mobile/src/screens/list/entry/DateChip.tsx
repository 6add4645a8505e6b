import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Chip } from "@/components/Chip";
import { type DateSuggestion, findDateSuggestion } from "@/lib/capture/date-suggestion";
import { formatDueAtInSentence } from "@/lib/dates/format";
import { parseLocalDateTime } from "@/lib/dates/local-date";
import { useRuntime } from "@/runtime/runtime-context";
import { spacing } from "@/theme";

import { ICON_COLUMN_WIDTH_PT } from "./TitleField";

type DateChipProps = { text: string; onAccept: (suggestion: DateSuggestion) => void };

/** Offers the date that `text` names, if any. */
export function DateChip({ text, onAccept }: DateChipProps): ReactElement | null {
  const { now, today } = useStore(useRuntime().clock);
  const suggestion = findDateSuggestion(text, parseLocalDateTime(now));
  if (!suggestion) return null;

  const { dueAt, hasTime } = suggestion.schedule;
  return (
    <View style={styles.row}>
      <View style={styles.indent} />
      <View style={styles.chip}>
        <Chip
          icon={hasTime ? "alarm-outline" : "calendar-clear-outline"}
          label={`Schedule for ${formatDueAtInSentence(dueAt, hasTime, today)}`}
          onPress={() => onAccept(suggestion)}
          size="large"
          tone="schedule"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  // Takes only spare width, so that a narrow card loses the indent before the label wraps.
  indent: { flex: 1, maxWidth: ICON_COLUMN_WIDTH_PT - spacing.sm },
  chip: { flexShrink: 1 },
});

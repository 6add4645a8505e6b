import { memo, type ReactElement } from "react";
import { type AccessibilityActionEvent, Keyboard, StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { MetadataIcon } from "@/components/MetadataIcon";
import { Pressable } from "@/components/Pressable";
import { RowSeparator } from "@/components/RowSeparator";
import { createDeleteSwipe, type SwipeGroup, SwipeRow } from "@/components/SwipeRow";
import { Text } from "@/components/Text";
import { useStableCallback } from "@/components/use-stable-callback";
import type { HistoryEntry } from "@/lib/history/entries";
import { useTaskCommands } from "@/screens/shell/use-task-commands";
import { sizes, spacing, useIsLargeText } from "@/theme";

import { useEntryLabels } from "./use-entry-labels";

type HistoryRowProps = {
  entry: HistoryEntry;
  noteExcerpt: string | null;
  hasSeparator: boolean;
  swipeGroup: SwipeGroup;
  onOpen: (entry: HistoryEntry) => void;
};

const ACCESSIBILITY_ACTIONS = [
  { name: "restore", label: "Restore" },
  { name: "delete", label: "Delete permanently" },
];

export const HistoryRow = memo(function HistoryRow({
  entry,
  noteExcerpt,
  hasSeparator,
  swipeGroup,
  onOpen,
}: HistoryRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { deleteTask, restoreTask } = useTaskCommands();
  const { id, title } = entry.task;
  const { time, repeat, share } = useEntryLabels(entry);

  function runCommand(command: (taskId: string) => void): void {
    // The keyboard would cover the Undo bar.
    Keyboard.dismiss();
    command(id);
  }

  const deleteEntry = useStableCallback(() => runCommand(deleteTask));

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "restore") runCommand(restoreTask);
    if (nativeEvent.actionName === "delete") runCommand(deleteTask);
  }

  return (
    <SwipeRow group={swipeGroup} leftSwipe={createDeleteSwipe(deleteEntry)} testID="history-row">
      <View style={styles.row}>
        <Pressable
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          aria-label={[title, time, repeat, share, noteExcerpt].filter(Boolean).join(", ")}
          onAccessibilityAction={runAccessibilityAction}
          onPress={() => onOpen(entry)}
          style={styles.summary}
        >
          <IconCircle icon="checkmark" />
          <View style={styles.texts}>
            <Text numberOfLines={2}>{title}</Text>
            <Text color="textSecondary" numberOfLines={isLargeText ? 3 : 1} variant="metadata">
              {time}
              {repeat && (
                <>
                  {" · "}
                  <MetadataIcon name="repeat" />
                  &nbsp;{repeat}
                </>
              )}
              {share && ` · ${share}`}
              {noteExcerpt && ` · ${noteExcerpt}`}
            </Text>
          </View>
        </Pressable>
        <Pressable
          aria-label={`Restore ${title}`}
          onPress={() => runCommand(restoreTask)}
          style={styles.restoreButton}
        >
          {isLargeText ? (
            <Icon name="arrow-undo-outline" size={26} />
          ) : (
            <Text color="primary" variant="label">
              Restore
            </Text>
          )}
        </Pressable>
        {hasSeparator && <RowSeparator />}
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", minHeight: sizes.listRowHeight },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingStart: sizes.listMargin,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  restoreButton: {
    justifyContent: "center",
    paddingStart: spacing.md,
    paddingEnd: sizes.listMargin,
  },
});

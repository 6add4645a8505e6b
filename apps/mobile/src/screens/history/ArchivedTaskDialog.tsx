import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Dialog } from "@/components/Dialog";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { formatDate } from "@/lib/dates/format";
import type { HistoryEntry } from "@/lib/history/entries";
import type { Subtask } from "@/lib/tasks/model";
import { useTaskCommands } from "@/screens/shell/use-task-commands";
import { spacing } from "@/theme";

import { useEntryLabels } from "./use-entry-labels";

type ArchivedTaskDialogProps = { entry: HistoryEntry; onClose: () => void };

/** Shows an archived task in full, and offers deletion without a swipe. */
export function ArchivedTaskDialog({ entry, onClose }: ArchivedTaskDialogProps): ReactElement {
  const { deleteTask, restoreTask } = useTaskCommands();
  const { id, title, note, subtasks } = entry.task;
  const { time, repeat, share } = useEntryLabels(entry);
  const completion = `Done ${formatDate(entry.date, "shortDateWithYear")}, ${time}`;

  function runCommand(command: (taskId: string) => void): void {
    onClose();
    command(id);
  }

  const footer = (
    <>
      <Button icon="arrow-undo-outline" label="Restore" onPress={() => runCommand(restoreTask)} />
      <Button
        color="error"
        label="Delete permanently"
        onPress={() => runCommand(deleteTask)}
        variant="text"
      />
    </>
  );

  return (
    <Dialog footer={footer} label={title} onDismiss={onClose}>
      <View style={styles.header}>
        <View style={styles.headerTexts}>
          <Text role="heading" selectable variant="sheetTitle">
            {title}
          </Text>
          <Text color="textSecondary" variant="metadata">
            {[completion, repeat, share].filter(Boolean).join(" · ")}
          </Text>
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} tone="neutral" />
      </View>
      {(Boolean(note) || subtasks.length > 0) && (
        <Card isPadded style={styles.details} variant="inset">
          {note ? (
            <Text selectable variant="callout">
              {note}
            </Text>
          ) : null}
          {subtasks.map((subtask) => (
            <SubtaskLine key={subtask.id} subtask={subtask} />
          ))}
        </Card>
      )}
    </Dialog>
  );
}

function SubtaskLine({ subtask: { title, done } }: { subtask: Subtask }): ReactElement {
  return (
    <View
      accessible
      aria-label={`${title}, ${done ? "done" : "not done"}`}
      role="group"
      style={styles.subtask}
    >
      <Icon
        color={done ? "primary" : "outline"}
        name={done ? "checkmark-circle" : "ellipse-outline"}
        size={20}
      />
      <Text style={styles.subtaskTitle} variant="callout">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", marginEnd: -spacing.xs },
  headerTexts: { flex: 1, gap: 2, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  details: { gap: spacing.sm, marginBottom: spacing.sm },
  subtask: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  subtaskTitle: { flex: 1 },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { FieldError } from "@/components/FieldError";
import { TextInput } from "@/components/TextInput";
import { exceedsLength, MAX_TITLE_LENGTH } from "@/lib/tasks/limits";
import type { Task } from "@/lib/tasks/model";
import { useRuntime } from "@/runtime/runtime-context";
import { sizes, spacing } from "@/theme";

import { useTextDraft } from "./use-text-draft";

/** A longer title is set smaller, so that it does not fill the screen. */
const MAX_LARGE_TITLE_LENGTH = 60;

const LONG_TITLE_MESSAGE = `A title can have up to ${MAX_TITLE_LENGTH} characters. The full text will be kept in the note.`;

export function TitleCard({ task }: { task: Task }): ReactElement {
  const { taskActions } = useRuntime();
  const title = useTextDraft({
    taskId: task.id,
    fieldId: "title",
    savedText: task.title,
    // Deleting letter by letter has autosaved a remnant, so an empty title restores `initialText`.
    saveText: (text, initialText) => taskActions.renameTask(task.id, text.trim() || initialText),
    // Saving an over-long title copies it to the note, which must happen only once.
    canAutosave: (text) => !exceedsLength(text, MAX_TITLE_LENGTH),
  });
  const note = useTextDraft({
    taskId: task.id,
    fieldId: "note",
    savedText: task.note ?? "",
    saveText: (text) => taskActions.updateTask(task.id, { note: text.trim() ? text : null }),
  });
  const titleError =
    title.error ?? (exceedsLength(title.text.trim(), MAX_TITLE_LENGTH) ? LONG_TITLE_MESSAGE : null);

  return (
    <Card style={styles.card}>
      <TextInput
        aria-label="Title"
        multiline
        onBlur={title.finishEditing}
        onChangeText={title.changeText}
        onSubmitEditing={title.finishEditing}
        placeholder="Title"
        returnKeyType="done"
        scrollEnabled={false}
        style={styles.title}
        submitBehavior="blurAndSubmit"
        value={title.text}
        variant={title.text.length > MAX_LARGE_TITLE_LENGTH ? "sheetTitle" : "detailTitle"}
      />
      {titleError ? <FieldError message={titleError} /> : null}
      {note.error ? <FieldError message={note.error} /> : null}
      <TextInput
        aria-label="Note"
        color="textSecondary"
        multiline
        onBlur={note.finishEditing}
        onChangeText={note.changeText}
        placeholder="Add a note"
        style={styles.note}
        value={note.text}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  title: { paddingTop: spacing.lg, paddingBottom: 2 },
  // A longer note scrolls by itself, which keeps its cursor above the keyboard and the plan in reach.
  note: {
    minHeight: sizes.touchTarget,
    maxHeight: 240,
    paddingTop: 6,
    paddingBottom: spacing.lg,
    textAlignVertical: "top",
  },
});

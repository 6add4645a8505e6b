import { type ReactElement, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { IconButton } from "@/components/IconButton";
import type { DateSuggestion } from "@/lib/capture/date-suggestion";
import { classifyTextChange } from "@/lib/capture/text-change";
import { useRuntime } from "@/runtime/runtime-context";
import { useTaskCommands } from "@/screens/shell/use-task-commands";

import { useListContext } from "../list-context";
import type { Entry } from "../list-items";
import { DateChip } from "./DateChip";
import { createStaleTextFilter } from "./stale-text-filter";
import { TitleField } from "./TitleField";
import { useTitleDraft } from "./use-title-draft";

/** Every row above the field stays mounted, so a longer paste ends the run. */
const MAX_SERIAL_PASTE_LINE_COUNT = 30;

export function EntryField({ entry }: { entry: Entry }): ReactElement {
  const { taskActions } = useRuntime();
  const { scheduleTask } = useTaskCommands();
  const { controller } = useListContext();
  const [staleTextFilter] = useState(createStaleTextFilter);
  const isSerial = entry.mode === "serial";

  function addTasks(titles: string[]): void {
    controller.addTasks(entry, titles);
  }

  function closeEntry(): void {
    controller.closeEntry(entry.id);
  }

  const draft = useTitleDraft({
    initialText: entry.initialTitle,
    isInitialTextSaved: false,
    onSave: (text) => addTasks([text]),
    onClose: closeEntry,
  });

  function continueOrClose(): void {
    if (!isSerial) return closeEntry();
    staleTextFilter.recordClear();
    draft.setText("");
  }

  function submitTitle(): void {
    const title = draft.getText().trim();
    if (title === "") return closeEntry();
    if (!draft.saveDraft()) return;
    AccessibilityInfo.announceForAccessibility(`Added ${title}`);
    continueOrClose();
  }

  function submitLines(lines: string[]): void {
    if (!draft.saveDraft(() => addTasks(lines))) return;
    AccessibilityInfo.announceForAccessibility(`Added ${lines.length} tasks`);
    if (lines.length > MAX_SERIAL_PASTE_LINE_COUNT) closeEntry();
    else continueOrClose();
  }

  // Scheduling is a step of its own, so that the Undo bar says where the new task went.
  function submitSuggestion({ title, schedule }: DateSuggestion): void {
    const isSaved = draft.saveDraft(() => {
      for (const taskId of taskActions.addTasks([title])) scheduleTask(taskId, schedule);
    });
    if (isSaved) continueOrClose();
  }

  function applyTextChange(nativeText: string): void {
    const text = staleTextFilter.removeStaleText(nativeText);
    const change = classifyTextChange(draft.getText(), text);
    if (change.kind === "edit") draft.setText(text);
    else if (change.kind === "return") submitTitle();
    else if (change.lines.length > 1) submitLines(change.lines);
    else draft.setText(change.lines[0] ?? "");
  }

  return (
    <TitleField
      aria-label="New task"
      caption={isSerial ? "Return adds another. Empty Return finishes." : undefined}
      draft={draft}
      enterKeyHint={isSerial ? "next" : "done"}
      icon={
        <IconButton
          icon={isSerial ? "infinite" : "add"}
          label={isSerial ? "Add just one task" : "Add several tasks"}
          onPress={() => controller.openEntry(isSerial ? "single" : "serial")}
          tone="primarySolid"
        />
      }
      onChangeText={applyTextChange}
      onKeyPress={(event) => staleTextFilter.recordKey(event.nativeEvent.key)}
      onSubmitEditing={submitTitle}
      placeholder={entry.afterTaskId ? "What else?" : "What needs doing?"}
    >
      <DateChip onAccept={submitSuggestion} text={draft.text} />
    </TitleField>
  );
}

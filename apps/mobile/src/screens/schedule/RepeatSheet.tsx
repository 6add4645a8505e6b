import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import type { RepeatPattern } from "@/lib/tasks/model";
import { setRepeatPattern } from "@/lib/tasks/scheduling";
import { useRuntime } from "@/runtime/runtime-context";
import { useToday } from "@/runtime/use-today";
import { goBack } from "@/screens/shell/navigation";
import { useTask } from "@/screens/shell/use-task";

import { MissingTaskSheet } from "./MissingTaskSheet";
import { RepeatEditor } from "./RepeatEditor";

// The pattern is saved once, at the end: each intermediate cadence would move the rule's anchor.
export function RepeatSheet({ taskId }: { taskId: string }): ReactElement {
  const { taskActions } = useRuntime();
  const today = useToday();
  const task = useTask(taskId);
  const [pattern, setPattern] = useState<RepeatPattern | null>(task?.repeatRule ?? null);

  function savePattern(): void {
    taskActions.setRepeatPattern(taskId, pattern);
    goBack();
  }

  if (!task) return <MissingTaskSheet title="Repeat" />;
  return (
    <Sheet
      footer={<Button label="Save" onPress={savePattern} />}
      onClose={goBack}
      subtitle={task.title}
      title="Repeat"
    >
      <RepeatEditor onChange={setPattern} previewTask={setRepeatPattern(task, pattern, today)} />
    </Sheet>
  );
}

import { type ReactElement, type ReactNode, useMemo, useState } from "react";

import { ConfirmationDialog } from "@/components/ConfirmationDialog";
import type { Task } from "@/lib/tasks/model";
import { countOpenSubtasks } from "@/lib/tasks/queries";
import { useRuntime } from "@/runtime/runtime-context";

import { quoteTitle } from "./describe-undo-offer";
import { type CompletionRequest, createTaskCommands } from "./task-commands";
import { TaskCommandsContext } from "./use-task-commands";

function describeOpenSubtasks(task: Task): { title: string; message: string } {
  const openCount = countOpenSubtasks(task);
  return {
    title: openCount === 1 ? "1 subtask is still open" : `${openCount} subtasks are still open`,
    message: `Finish ${quoteTitle(task.title)} without ${openCount === 1 ? "it" : "them"}?`,
  };
}

export function TaskCommandsProvider({ children }: { children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  const [request, setRequest] = useState<CompletionRequest | null>(null);
  const commands = useMemo(() => createTaskCommands(runtime, setRequest), [runtime]);

  function confirmCompletion(): void {
    setRequest(null);
    request?.commitCompletion();
  }

  return (
    <TaskCommandsContext value={commands}>
      {children}
      {request && (
        <ConfirmationDialog
          actions={[{ label: "Mark done anyway", onPress: confirmCompletion }]}
          onCancel={() => setRequest(null)}
          {...describeOpenSubtasks(request.task)}
        />
      )}
    </TaskCommandsContext>
  );
}

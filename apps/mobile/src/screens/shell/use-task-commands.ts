import { createContext, use } from "react";

import type { TaskCommands } from "./task-commands";

export const TaskCommandsContext = createContext<TaskCommands | null>(null);

/** The result never changes identity, so a row that uses it does not re-render because of it. */
export function useTaskCommands(): TaskCommands {
  const commands = use(TaskCommandsContext);
  if (!commands) throw new Error("useTaskCommands was called outside TaskCommandsProvider.");
  return commands;
}

import type { ReactElement } from "react";

import { Avatar } from "@/components/Avatar";
import { IconCircle } from "@/components/IconCircle";
import type { Task } from "@/lib/tasks/model";
import { useDelegate } from "@/screens/shell/use-delegate";

import { useDueStatus } from "./use-due-status";

export function TaskIcon({ task }: { task: Task }): ReactElement {
  const dueStatus = useDueStatus(task);
  const delegate = useDelegate(task);

  switch (task.state) {
    case "collected":
      return <IconCircle icon="flash-outline" tone="neutral" />;
    case "scheduled":
      if (dueStatus === "overdue") return <IconCircle icon="alert-circle-outline" tone="error" />;
      return (
        <IconCircle
          icon={task.reminderOn ? "alarm-outline" : "calendar-clear-outline"}
          tone={dueStatus === "today" ? "primary" : "schedule"}
        />
      );
    case "someday":
      return <IconCircle icon="moon-outline" tone="defer" />;
    case "delegated":
      return <Avatar name={delegate?.displayName ?? ""} />;
    case "done":
    case "archived":
      return <IconCircle icon="checkmark" tone="primarySolid" />;
  }
}

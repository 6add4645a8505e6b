import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { OfflineChip } from "@/screens/sharing/OfflineChip";
import { useTaskCommands } from "@/screens/shell/use-task-commands";

import type { TaskSection } from "./list-items";
import { SectionHeader } from "./SectionHeader";

type TaskSectionHeaderProps = { section: TaskSection; count: number };

export function TaskSectionHeader({ section, count }: TaskSectionHeaderProps): ReactElement {
  const { clearDoneTasks } = useTaskCommands();
  return (
    <SectionHeader
      action={
        section === "done" && (
          <Button
            aria-label="Clear done tasks"
            label="Clear"
            onPress={clearDoneTasks}
            size="small"
            variant="text"
          />
        )
      }
      count={count}
      section={section}
      status={section === "delegated" && <OfflineChip />}
    />
  );
}

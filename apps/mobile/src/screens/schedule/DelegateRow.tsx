import type { ReactElement } from "react";
import { useStore } from "zustand";

import { CardRow } from "@/components/CardRow";
import type { Task } from "@/lib/tasks/model";
import { useRuntime } from "@/runtime/runtime-context";

export function DelegateRow({ task, onPress }: { task: Task; onPress: () => void }): ReactElement {
  const { tasks } = useRuntime();
  const personName = useStore(
    tasks.store,
    (state) => state.people.get(task.delegateId ?? "")?.displayName,
  );
  return (
    <CardRow
      icon="person-outline"
      label="Delegate"
      onPress={onPress}
      value={personName ?? "Nobody"}
    />
  );
}

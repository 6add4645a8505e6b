import type { ReactElement } from "react";

import { CardRow } from "@/components/CardRow";
import type { Task } from "@/lib/tasks/model";
import { useDelegate } from "@/screens/shell/use-delegate";

export function DelegateRow({ task, onPress }: { task: Task; onPress: () => void }): ReactElement {
  const person = useDelegate(task);
  return (
    <CardRow
      icon="person-outline"
      label="Delegate"
      onPress={onPress}
      value={person?.displayName ?? "Nobody"}
    />
  );
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { goBack } from "@/screens/shell/navigation";
import { TaskDetail } from "@/screens/task-detail/TaskDetail";

export default function TaskRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskDetail hasBackButton onClose={goBack} taskId={id} />;
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DelegateSheet } from "@/screens/delegate/DelegateSheet";

export default function DelegateRoute(): ReactElement {
  const { taskId = "" } = useLocalSearchParams<{ taskId?: string }>();
  return <DelegateSheet key={taskId} taskId={taskId} />;
}

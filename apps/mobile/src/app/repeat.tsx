import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RepeatSheet } from "@/screens/schedule/RepeatSheet";

export default function RepeatRoute(): ReactElement {
  const { taskId = "" } = useLocalSearchParams<{ taskId?: string }>();
  return <RepeatSheet key={taskId} taskId={taskId} />;
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ScheduleSheet } from "@/screens/schedule/ScheduleSheet";

export default function ScheduleRoute(): ReactElement {
  const { taskId = "", expanded } = useLocalSearchParams<{ taskId?: string; expanded?: string }>();
  return <ScheduleSheet isInitiallyExpanded={expanded === "1"} key={taskId} taskId={taskId} />;
}

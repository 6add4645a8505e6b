import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SoundSheet } from "@/screens/reminders/SoundSheet";

export default function SoundRoute(): ReactElement {
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  return <SoundSheet taskId={taskId} />;
}

import { router } from "expo-router";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { CardRow } from "@/components/CardRow";
import { findSound } from "@/lib/reminders/sounds";
import type { Task } from "@/lib/tasks/model";

export function TaskSoundRow({ task }: { task: Task }): ReactElement {
  function openSoundSheet(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: "/sound", params: { taskId: task.id } });
  }

  return (
    <CardRow
      icon="musical-note-outline"
      label="Sound"
      onPress={openSoundSheet}
      value={findSound(task.soundId)?.name ?? "Default"}
    />
  );
}

import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Sheet } from "@/components/Sheet";
import { findSound, getDefaultSound, REMINDER_SOUNDS, type SoundId } from "@/lib/reminders/sounds";
import { useRuntime } from "@/runtime/runtime-context";
import { MissingTaskSheet } from "@/screens/schedule/MissingTaskSheet";
import { goBack } from "@/screens/shell/navigation";
import { useTask } from "@/screens/shell/use-task";

import { SoundOption } from "./SoundOption";
import { useSoundPreview } from "./use-sound-preview";

/** Chooses one task's sound or, without `taskId`, the default sound. A choice saves and plays at once. */
export function SoundSheet({ taskId }: { taskId?: string }): ReactElement {
  const { settings, taskActions } = useRuntime();
  const defaultSound = useStore(settings, getDefaultSound);
  const task = useTask(taskId ?? "");
  const { isPlaying, playSound } = useSoundPreview();

  if (taskId && !task) return <MissingTaskSheet title="Sound" />;

  const defaultOption = {
    id: null,
    name: "Default",
    description: `${defaultSound.name}, as in Settings`,
  };
  const options = task ? [defaultOption, ...REMINDER_SOUNDS] : REMINDER_SOUNDS;
  const selectedId = task ? (findSound(task.soundId)?.id ?? null) : defaultSound.id;

  function selectSound(soundId: SoundId | null): void {
    if (task) taskActions.updateTask(task.id, { soundId });
    else if (soundId) settings.setState({ soundId });
    playSound(soundId ?? defaultSound.id);
  }

  return (
    <Sheet
      footer={<Button label="Done" onPress={goBack} />}
      onClose={goBack}
      subtitle={task?.title ?? "The default for reminders"}
      title="Sound"
    >
      <Card aria-label="Sound" role="radiogroup" variant="inset">
        {options.map(({ id, name, description }) => (
          <SoundOption
            description={description}
            isPlaying={isPlaying && id === selectedId}
            isSelected={id === selectedId}
            key={name}
            name={name}
            onPress={() => selectSound(id)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

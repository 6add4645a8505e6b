/** Each id names a file, `assets/sounds/<id>.wav`, and an Android notification channel. */
export const REMINDER_SOUNDS = [
  { id: "chime", name: "Chime", description: "Three rising notes" },
  { id: "soft_bell", name: "Soft bell", description: "One long, quiet ring" },
  { id: "marimba", name: "Marimba", description: "Short and wooden" },
  { id: "harp", name: "Harp", description: "A gentle sweep" },
  { id: "doorbell", name: "Doorbell", description: "Ding, dong" },
  { id: "pulse", name: "Pulse", description: "Hard to miss" },
] as const;

export type ReminderSound = (typeof REMINDER_SOUNDS)[number];
export type SoundId = ReminderSound["id"];

/** A task that was synced from a newer release can name a sound that this one lacks. */
export function findSound(soundId: string | null): ReminderSound | undefined {
  return REMINDER_SOUNDS.find((sound) => sound.id === soundId);
}

export function getDefaultSound(settings: { soundId: string }): ReminderSound {
  return findSound(settings.soundId) ?? REMINDER_SOUNDS[0];
}

export function getSoundFileName(soundId: SoundId): string {
  return `${soundId}.wav`;
}

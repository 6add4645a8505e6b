import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { NOTIFICATION_CATEGORIES } from "@/lib/reminders/notification-adapter";
import { getSoundFileName, REMINDER_SOUNDS, type SoundId } from "@/lib/reminders/sounds";

/** An Android channel's sound cannot change, so each sound has its own channel. */
export function getChannelId(soundId: SoundId | null): string {
  return soundId ? `reminders_${soundId}` : "sharing";
}

export async function registerCategoriesAndChannels(): Promise<void> {
  for (const [categoryId, actions] of Object.entries(NOTIFICATION_CATEGORIES)) {
    await Notifications.setNotificationCategoryAsync(
      categoryId,
      actions.map(({ id, label }) => ({
        identifier: id,
        buttonTitle: label,
        // The native default differs by platform.
        options: { opensAppToForeground: false },
      })),
    );
  }
  if (Platform.OS === "android") await registerChannels();
}

async function registerChannels(): Promise<void> {
  const sharedOptions = { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true };
  await Notifications.setNotificationChannelAsync(getChannelId(null), {
    ...sharedOptions,
    name: "Shared tasks",
  });
  for (const sound of REMINDER_SOUNDS) {
    await Notifications.setNotificationChannelAsync(getChannelId(sound.id), {
      ...sharedOptions,
      name: `Reminders (${sound.name})`,
      sound: getSoundFileName(sound.id),
    });
  }
}

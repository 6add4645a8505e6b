import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import {
  NOTIFICATION_CATEGORIES,
  type NotificationRequest,
} from "@/lib/reminders/notification-adapter";
import { REMINDER_SOUNDS, type SoundId } from "@/lib/reminders/sounds";

/** An Android channel's sound cannot change, so each sound has its own channel. */
export function getChannelId(soundId: SoundId | null): string {
  return soundId ? `reminders_${soundId}` : "sharing";
}

function getSoundFileName(soundId: SoundId): string {
  return `${soundId}.wav`;
}

/** Omits absent values, because Android reads any present `badge` key as an integer. */
export function toNativeContent(
  request: NotificationRequest,
): Notifications.NotificationContentInput {
  const { title, body, data, soundId, category, badgeCount } = request;
  return {
    title,
    body,
    data,
    sound: soundId ? getSoundFileName(soundId) : true,
    interruptionLevel: soundId ? "timeSensitive" : "active",
    ...(category && { categoryIdentifier: category }),
    ...(badgeCount !== undefined && { badge: badgeCount }),
  };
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

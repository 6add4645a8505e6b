import type { NotificationContentInput } from "expo-notifications";

import type { NotificationRequest } from "@/lib/reminders/notification-adapter";
import { getSoundFileName } from "@/lib/reminders/sounds";

/** Omits absent values, because Android reads any present `badge` key as an integer. */
export function toNativeContent(request: NotificationRequest): NotificationContentInput {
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

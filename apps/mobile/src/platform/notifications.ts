import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { cacheSuccess } from "@/lib/cache-success";
import type {
  NotificationAdapter,
  NotificationListener,
  NotificationPermissions,
  SystemNotification,
} from "@/lib/reminders/notification-adapter";
import type { DevicePushToken } from "@/lib/reminders/notification-service";
import { raceWithTimeout } from "@/lib/timeout";

import { OffhandReminders } from "../../modules/offhand-reminders";
import { toNativeContent } from "./notification-content";
import { getChannelId, registerCategoriesAndChannels } from "./notification-registration";

// iOS keeps 64 requests.
const IOS_CAPACITY = 60;
// Android allows 500 alarms, but every launch schedules the whole plan, one broadcast per request.
const ANDROID_CAPACITY = 200;
const PUSH_TOKEN_TIMEOUT_MS = 10_000;

export function createNotificationAdapter(): NotificationAdapter {
  const ensureRegistered = cacheSuccess(registerCategoriesAndChannels);
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  return {
    capacity: Platform.OS === "ios" ? IOS_CAPACITY : ANDROID_CAPACITY,
    // On Android, setBadgeCountAsync(0) dismisses every notification of the app.
    setBadgeCount: Platform.OS === "ios" ? setBadgeCount : null,
    getPermissions,
    getDevicePushToken,
    subscribe: subscribeToNotifications,
    openNotificationSettings: () => Linking.openSettings(),
    openExactAlarmSettings: () => OffhandReminders.openExactAlarmSettings(),
    cancelRequest: Notifications.cancelScheduledNotificationAsync,
    dismissNotification: Notifications.dismissNotificationAsync,
    removeQueuedAction: (id) => OffhandReminders.removeQueuedAction(id),

    async requestPermission() {
      // Android shows no prompt before a channel exists.
      await ensureRegistered();
      await Notifications.requestPermissionsAsync();
    },
    async listPendingRequests() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(toSystemNotification);
    },
    async listDisplayedNotifications() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => toSystemNotification(request));
    },
    async scheduleRequest(request) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync({
        identifier: request.id,
        content: toNativeContent(request),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: request.data.fireAtMs,
          channelId: getChannelId(request.soundId),
        },
      });
    },
    async presentNotification(request) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync({
        identifier: request.id,
        content: toNativeContent(request),
        trigger: { channelId: getChannelId(request.soundId) },
      });
    },
    async listQueuedActions() {
      const actions = await OffhandReminders.getQueuedActions();
      return actions.map(({ dataJson, ...action }) => ({ ...action, data: JSON.parse(dataJson) }));
    },
  };
}

function toSystemNotification(request: Notifications.NotificationRequest): SystemNotification {
  return { id: request.identifier, data: request.content.data };
}

function isRemotePush({ request: { trigger } }: Notifications.Notification): boolean {
  return !!trigger && "type" in trigger && trigger.type === "push";
}

/** A remote push only starts a fetch, which presents its own local notification. */
async function getForegroundBehavior(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  const isLocal = !isRemotePush(notification);
  return {
    shouldShowBanner: isLocal,
    shouldShowList: isLocal,
    shouldPlaySound: isLocal,
    shouldSetBadge: false,
  };
}

async function setBadgeCount(count: number): Promise<void> {
  await Notifications.setBadgeCountAsync(count);
}

async function getPermissions(): Promise<NotificationPermissions> {
  // Unlike `granted`, `status` also reflects Android's switch for all of the app's notifications.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  const deniedState = canAskAgain && !granted ? "requestable" : "blocked";
  return {
    notifications: status === "granted" ? "granted" : deniedState,
    canScheduleExactAlarms:
      Platform.OS === "ios" || (await OffhandReminders.canScheduleExactAlarms()),
  };
}

/** Offline, iOS never answers. Android rejects in a build without Firebase. */
async function getDevicePushToken(): Promise<DevicePushToken> {
  const request = Notifications.getDevicePushTokenAsync();
  const { data } = await raceWithTimeout(request, PUSH_TOKEN_TIMEOUT_MS, () => {
    throw new Error(`No push token arrived within ${PUSH_TOKEN_TIMEOUT_MS} ms.`);
  });
  return { platform: Platform.OS === "ios" ? "ios" : "android", token: data };
}

function subscribeToNotifications(listener: NotificationListener): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    if (response.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) {
      listener.onTap(response.notification.request.content.data);
    } else {
      // The native module has queued the action before this event.
      listener.onActionQueued();
    }
  }

  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleResponse),
    Notifications.addNotificationReceivedListener((notification) =>
      isRemotePush(notification) ? listener.onRemotePush() : listener.onDelivery(),
    ),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

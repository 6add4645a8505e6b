import type { NotificationData } from "./notification-data";
import type { DevicePushToken } from "./notification-service";
import type { SoundId } from "./sounds";

/** The buttons of each category. A category id cannot contain `:` or `-`. */
export const NOTIFICATION_CATEGORIES = {
  taskReminder: [
    { id: "done", label: "Done" },
    { id: "snooze", label: "Snooze 1 h" },
    { id: "tomorrow", label: "Tomorrow" },
  ],
  incomingTask: [
    { id: "accept", label: "Accept" },
    { id: "decline", label: "Decline" },
  ],
} as const;

export type NotificationRequest = {
  id: string;
  title: string;
  body: string;
  category: keyof typeof NOTIFICATION_CATEGORIES | null;
  /** Set for a reminder, which is also time-sensitive. `null` plays the system's sound. */
  soundId: SoundId | null;
  /** The app badge from the time that this request fires. */
  badgeCount?: number;
  data: NotificationData;
};

/** A pending or displayed notification, as the system reports it. */
export type SystemNotification = { id: string; data: unknown };

/** A button press. It stays in the native queue, across launches, until it is removed. */
export type QueuedAction = {
  id: string;
  actionId: string;
  data: unknown;
  pressedAtMs: number;
};

export type NotificationPermissions = {
  /** `requestable`: the system prompt can appear. `blocked`: only system settings can grant it. */
  notifications: "granted" | "requestable" | "blocked";
  canScheduleExactAlarms: boolean;
};

export type NotificationListener = {
  onActionQueued(): void;
  /** Also called, on subscribing, for the tap that launched the app. */
  onTap(data: unknown): void;
  /** A local notification has fired while the app is in the foreground. */
  onDelivery(): void;
  onRemotePush(): void;
};

export type NotificationAdapter = {
  /** The most requests to keep pending. */
  capacity: number;
  /** `null` where the system derives the badge from the displayed notifications. */
  setBadgeCount: ((count: number) => Promise<void>) | null;
  getPermissions(): Promise<NotificationPermissions>;
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  listPendingRequests(): Promise<SystemNotification[]>;
  /** Fires at `data.fireAtMs`. Replaces a pending request with the same id. */
  scheduleRequest(request: NotificationRequest): Promise<void>;
  cancelRequest(id: string): Promise<void>;
  listDisplayedNotifications(): Promise<SystemNotification[]>;
  presentNotification(request: NotificationRequest): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  /** Oldest first. */
  listQueuedActions(): Promise<QueuedAction[]>;
  removeQueuedAction(id: string): Promise<void>;
  /** Rejects after a timeout, and in a build without remote push. */
  getDevicePushToken(): Promise<DevicePushToken>;
  /** Returns the unsubscribe function. */
  subscribe(listener: NotificationListener): () => void;
};

export type ImmediateNotification = {
  /** Presenting the same `id` again replaces the displayed notification. */
  id: string;
  title: string;
  body: string;
  /** The app route that a tap opens, such as `/incoming?shareId=…`. */
  route: string;
  /** Adds Accept and Decline buttons, whose `ShareAction` carries this id. */
  incomingShareId?: string;
};

/** Fires once at `fireAtMs`. Its `id` must differ from that of every immediate notification. */
export type OneShotReminder = ImmediateNotification & { fireAtMs: number };

export type ShareAction = { type: "accept" | "decline"; shareId: string };

/** The notification features that other domains use. */
export type NotificationService = {
  /** Never rejects: a notification that cannot be displayed must not fail its caller. */
  presentNotification(notification: ImmediateNotification): Promise<void>;
  /** Never rejects. An `id` that is not displayed is ignored. */
  dismissNotification(id: string): Promise<void>;
  /** Replaces the previous list. A removed reminder is cancelled, or dismissed if it has fired. */
  setOneShotReminders(reminders: readonly OneShotReminder[]): void;
  /**
   * An action stays in the durable queue until `handler` has resolved and the database has been
   * flushed, so `handler` must be idempotent. It also runs in headless launches.
   */
  setShareActionHandler(handler: (action: ShareAction) => Promise<void>): void;
  /** A headless launch stays alive until `handler` settles. One push can call it twice. */
  setRemotePushHandler(handler: () => Promise<void>): void;
  /** Shows the system prompt at most once per launch, if the system still allows it. Never rejects. */
  requestPermission(): Promise<void>;
  /** Rejects after a timeout, and in a build without remote push. */
  getDevicePushToken(): Promise<DevicePushToken>;
};

export type DevicePushToken = { platform: "ios" | "android"; token: string };

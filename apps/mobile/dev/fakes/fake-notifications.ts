import { createStore, type StoreApi } from "zustand/vanilla";

import { createId } from "@/lib/ids";
import type {
  NotificationAdapter,
  NotificationListener,
  NotificationPermissions,
  NotificationRequest,
  QueuedAction,
} from "@/lib/reminders/notification-adapter";

const IOS_MAX_PENDING_COUNT = 64;

export type FakeNotificationState = NotificationPermissions & {
  /** What the user answers in the permission prompt. */
  promptResult: NotificationPermissions["notifications"];
  pending: NotificationRequest[];
  displayed: NotificationRequest[];
  /** Everything that has ever been displayed, in order. */
  deliveryLog: NotificationRequest[];
  queuedActions: QueuedAction[];
  badgeCount: number;
};

export type FakeNotifications = NotificationAdapter & {
  store: StoreApi<FakeNotificationState>;
  /** Fires the requests that are due by `Date.now()`. The fake has no timer of its own. */
  deliverDueRequests(): void;
  /** Fires the due requests first. */
  getDisplayedNotifications(): NotificationRequest[];
  pressAction(notificationId: string, actionId: string): void;
  tapNotification(notificationId: string): void;
};

/** A notification center that behaves like that of iOS. */
export function createFakeNotifications(
  initialState: Partial<FakeNotificationState> = {},
): FakeNotifications {
  const store = createStore<FakeNotificationState>(() => ({
    notifications: "granted",
    canScheduleExactAlarms: true,
    promptResult: "granted",
    pending: [],
    displayed: [],
    deliveryLog: [],
    queuedActions: [],
    badgeCount: 0,
    ...initialState,
  }));
  const { getState, setState } = store;
  let listener: NotificationListener | null = null;

  function displayNotification(request: NotificationRequest): void {
    const { notifications, displayed, deliveryLog, badgeCount } = getState();
    if (notifications !== "granted") return;
    setState({
      displayed: [...removeById(displayed, request.id), request],
      deliveryLog: [...deliveryLog, request],
      badgeCount: request.badgeCount ?? badgeCount,
    });
    listener?.onDelivery();
  }

  function deliverDueRequests(): void {
    const dueRequests = getState()
      .pending.filter((request) => request.data.fireAtMs <= Date.now())
      .sort((first, second) => first.data.fireAtMs - second.data.fireAtMs);
    for (const request of dueRequests) {
      setState({ pending: removeById(getState().pending, request.id) });
      displayNotification(request);
    }
  }

  function removeDisplayed(id: string): NotificationRequest {
    const notification = getState().displayed.find((request) => request.id === id);
    if (!notification) throw new Error(`Notification "${id}" is not displayed.`);
    setState({ displayed: removeById(getState().displayed, id) });
    return notification;
  }

  return {
    store,
    deliverDueRequests,
    capacity: 60,
    setBadgeCount: async (badgeCount) => setState({ badgeCount }),
    requestPermission: async () => setState({ notifications: getState().promptResult }),
    openNotificationSettings: async () => setState({ notifications: "granted" }),
    openExactAlarmSettings: async () => setState({ canScheduleExactAlarms: true }),
    listPendingRequests: async () => getState().pending,
    cancelRequest: async (id) => setState({ pending: removeById(getState().pending, id) }),
    listDisplayedNotifications: async () => getState().displayed,
    presentNotification: async (request) => displayNotification(request),
    dismissNotification: async (id) =>
      setState({ displayed: removeById(getState().displayed, id) }),
    listQueuedActions: async () => getState().queuedActions,
    removeQueuedAction: async (id) =>
      setState({ queuedActions: removeById(getState().queuedActions, id) }),
    getDevicePushToken: () => Promise.reject(new Error("The fake has no remote push.")),

    async getPermissions() {
      const { notifications, canScheduleExactAlarms } = getState();
      return { notifications, canScheduleExactAlarms };
    },
    async scheduleRequest(request) {
      // iOS keeps the requests that were added last, not the soonest, and reports no error.
      const pending = [...removeById(getState().pending, request.id), request];
      setState({ pending: pending.slice(-IOS_MAX_PENDING_COUNT) });
    },
    subscribe(newListener) {
      listener = newListener;
      return () => {
        if (listener === newListener) listener = null;
      };
    },
    getDisplayedNotifications() {
      deliverDueRequests();
      return getState().displayed;
    },
    pressAction(notificationId, actionId) {
      const { data } = removeDisplayed(notificationId);
      const action = { id: createId(), actionId, data, pressedAtMs: Date.now() };
      setState({ queuedActions: [...getState().queuedActions, action] });
      listener?.onActionQueued();
    },
    tapNotification(notificationId) {
      const { data } = removeDisplayed(notificationId);
      listener?.onTap(data);
    },
  };
}

function removeById<Value extends { id: string }>(values: Value[], id: string): Value[] {
  return values.filter((value) => value.id !== id);
}

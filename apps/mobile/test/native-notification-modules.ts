/** Replaces the native modules beneath expo-notifications. Import it before that package. */
import { Platform } from "react-native";

import type { NativeQueuedAction } from "../modules/offhand-reminders";

// jest-expo presents itself as Expo Go, where expo-notifications refuses push tokens.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

export type NativeRequest = {
  identifier: string;
  content: Record<string, unknown>;
  trigger: Record<string, unknown> | null;
};

function createNativeState() {
  return {
    pending: new Map<string, NativeRequest>(),
    displayed: new Map<string, NativeRequest>(),
    queuedActions: new Map<string, NativeQueuedAction>(),
    permissions: { status: "granted", granted: true, canAskAgain: true },
    canScheduleExactAlarms: true,
    lastResponse: null as object | null,
  };
}

export const nativeState = createNativeState();

beforeEach(() => {
  Object.assign(nativeState, createNativeState());
});

/** Android sends `content.data` as the JSON text `content.dataString`. */
function serializeRequest(request: NativeRequest): NativeRequest {
  if (Platform.OS === "ios") return request;
  const { data, ...content } = request.content;
  return { ...request, content: { ...content, dataString: JSON.stringify(data) } };
}

export function serializeResponse(request: NativeRequest, actionIdentifier: string): object {
  return { actionIdentifier, notification: { request: serializeRequest(request) } };
}

export const nativeModules = {
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () =>
      [...nativeState.pending.values()].map(serializeRequest),
    cancelScheduledNotificationAsync: async (id: string) => nativeState.pending.delete(id),
    async scheduleNotificationAsync(
      identifier: string,
      content: NativeRequest["content"],
      trigger: NativeRequest["trigger"],
    ) {
      const requests = trigger?.type === "date" ? nativeState.pending : nativeState.displayed;
      requests.set(identifier, { identifier, content, trigger });
    },
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () =>
      [...nativeState.displayed.values()].map((request) => ({
        request: serializeRequest(request),
      })),
    dismissNotificationAsync: async (id: string) => nativeState.displayed.delete(id),
  },
  ExpoNotificationsEmitter: {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getLastNotificationResponse: () => nativeState.lastResponse,
    clearLastNotificationResponse: () => (nativeState.lastResponse = null),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => nativeState.permissions,
    requestPermissionsAsync: jest.fn(),
  },
  ExpoNotificationCategoriesModule: { setNotificationCategoryAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationsHandlerModule: {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    handleNotificationAsync: jest.fn(),
  },
  ExpoBadgeModule: { setBadgeCountAsync: jest.fn() },
  ExpoPushTokenManager: {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
  },
  ExpoBackgroundNotificationTasksModule: { registerTaskAsync: jest.fn() },
  ExpoTaskManager: {
    EVENT_NAME: "TaskManager.executeTask",
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    notifyTaskFinishedAsync: jest.fn(),
  },
  OffhandReminders: {
    getQueuedActions: async () => [...nativeState.queuedActions.values()],
    removeQueuedAction: async (id: string) => nativeState.queuedActions.delete(id),
    ...(Platform.OS === "android" && {
      canScheduleExactAlarms: async () => nativeState.canScheduleExactAlarms,
    }),
  },
};

Object.assign(globalThis.expo.modules, nativeModules);

import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { NotificationAdapter, NotificationPermissions } from "./notification-adapter";

export type PermissionState = NotificationPermissions & {
  /** For this launch. Android reports "never asked" and "denied once" alike, as `requestable`. */
  prompt: "notShown" | "open" | "answered";
};

export type MissingPermission = "notifications" | "exactAlarms";

export type Permissions = {
  store: StoreApi<PermissionState>;
  refreshPermissions(): Promise<void>;
  /** Shows the system prompt, unless this launch has already shown it. */
  requestPermissionOnce(): Promise<void>;
  /** Shows the system prompt if it can still appear, and otherwise opens the system settings. */
  requestMissingPermission(permission: MissingPermission): Promise<void>;
};

/** Returns null while the user has not been asked yet. */
export function getMissingPermission(state: PermissionState): MissingPermission | null {
  if (state.notifications === "granted") return state.canScheduleExactAlarms ? null : "exactAlarms";
  return state.notifications === "blocked" || state.prompt === "answered" ? "notifications" : null;
}

export function createPermissions(adapter: NotificationAdapter): Permissions {
  const store = createStore<PermissionState>(() => ({
    notifications: "requestable",
    canScheduleExactAlarms: true,
    prompt: "notShown",
  }));

  async function refreshPermissions(): Promise<void> {
    store.setState(await adapter.getPermissions());
  }

  async function showPrompt(): Promise<void> {
    store.setState({ prompt: "open" });
    try {
      await adapter.requestPermission();
      await refreshPermissions();
    } finally {
      store.setState({ prompt: "answered" });
    }
  }

  return {
    store,
    refreshPermissions,
    async requestPermissionOnce() {
      await refreshPermissions();
      const { notifications, prompt } = store.getState();
      // A headless launch has no activity in which to show the prompt.
      if (AppState.currentState === "background") return;
      if (notifications === "requestable" && prompt === "notShown") await showPrompt();
    },
    async requestMissingPermission(permission) {
      if (permission === "exactAlarms") {
        await adapter.openExactAlarmSettings();
      } else if (store.getState().notifications === "requestable") {
        await showPrompt();
      } else {
        await adapter.openNotificationSettings();
      }
      await refreshPermissions();
    },
  };
}

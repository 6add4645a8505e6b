import * as QuickActions from "expo-quick-actions";
import { AppState, Platform } from "react-native";

import { subscribeToForeground } from "@/lib/app-state";
import { requestEntry } from "@/lib/capture/entry-request";

const ADD_TASK_ACTION: QuickActions.Action = {
  id: "add-task",
  title: "Add a task",
  icon: Platform.select({ ios: "add", android: "ic_launcher" }),
};

function publishQuickActions(): void {
  // A launcher without shortcuts rejects the call, and the app works without them.
  QuickActions.setItems([ADD_TASK_ACTION]).catch(() => undefined);
}

function runQuickAction(action: QuickActions.Action | undefined): void {
  if (action?.id === ADD_TASK_ACTION.id) requestEntry();
}

export function registerQuickActions(): void {
  // Android builds a shortcut from the current activity, which a headless launch does not have.
  if (AppState.currentState === "active") publishQuickActions();
  subscribeToForeground(publishQuickActions);

  runQuickAction(QuickActions.initial);
  QuickActions.addListener(runQuickAction);
}

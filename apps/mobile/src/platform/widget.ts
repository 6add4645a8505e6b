import { ExtensionStorage } from "@bacons/apple-targets";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import type { RuntimeLoader } from "@/runtime/app-runtime";
import { renderTodayWidget } from "@/widgets/android/TodayWidget";
import { createWidgetTaskHandler } from "@/widgets/android/task-handler";
import type { WidgetSnapshot } from "@/widgets/snapshot";
import type { WidgetAdapter } from "@/widgets/widgets";

/** Read by targets/widget/WidgetSnapshot.swift. */
const IOS_STORAGE_KEY = "widgetSnapshot";
/** Declared by plugins/with-widgets.js, like the App Group. */
const ANDROID_WIDGET_NAME = "Today";

async function publishToIos(snapshot: WidgetSnapshot): Promise<void> {
  const appGroup = `group.${Constants.expoConfig?.ios?.bundleIdentifier}`;
  new ExtensionStorage(appGroup).set(IOS_STORAGE_KEY, JSON.stringify(snapshot));
  ExtensionStorage.reloadWidget();
}

function publishToAndroid(snapshot: WidgetSnapshot): Promise<void> {
  return requestWidgetUpdate({
    widgetName: ANDROID_WIDGET_NAME,
    renderWidget: (widgetInfo) => renderTodayWidget(snapshot.entries[0], widgetInfo),
  });
}

export function createWidgetAdapter(): WidgetAdapter {
  return { publishSnapshot: Platform.OS === "ios" ? publishToIos : publishToAndroid };
}

export function registerWidgetTask(loadRuntime: RuntimeLoader): void {
  if (Platform.OS === "android") registerWidgetTaskHandler(createWidgetTaskHandler(loadRuntime));
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { AppRoot } from "@/AppRoot";
import { cacheSuccess } from "@/lib/cache-success";
import { registerBackgroundRefresh } from "@/platform/background-refresh";
import { createCloudKitSyncStore } from "@/platform/cloudkit-sync-store";
import { dateTimePicker } from "@/platform/date-time-picker";
import { files } from "@/platform/files";
import { registerNotificationTask } from "@/platform/notification-task";
import { createNotificationAdapter } from "@/platform/notifications";
import { registerQuickActions } from "@/platform/quick-actions";
import { createSharingAdapters } from "@/platform/sharing";
import { registerTimeZoneReload } from "@/platform/time-zone-reload";
import { createWidgetAdapter, registerWidgetTask } from "@/platform/widget";
import { createAppRuntime } from "@/runtime/app-runtime";
import type { PlatformAdapters } from "@/runtime/platform-adapters";

const adapters: PlatformAdapters = {
  storage: AsyncStorage,
  files,
  dateTimePicker,
  notifications: createNotificationAdapter(),
  widget: createWidgetAdapter(),
  syncStore: createCloudKitSyncStore(),
  sharing: createSharingAdapters(),
};

const loadRuntime = cacheSuccess(() => createAppRuntime(adapters));

// The system also runs this bundle without a UI, so these cannot be registered from a component.
registerNotificationTask(loadRuntime);
registerWidgetTask(loadRuntime);
registerBackgroundRefresh(loadRuntime);

registerQuickActions();
registerTimeZoneReload(loadRuntime);

function App(): ReactElement {
  return <AppRoot loadRuntime={loadRuntime} adapters={adapters} />;
}

registerRootComponent(App);

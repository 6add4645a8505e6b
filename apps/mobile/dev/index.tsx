import "@expo/metro-runtime";
import "./browser-defaults";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { AppRoot } from "@/AppRoot";
import { cacheSuccess } from "@/lib/cache-success";
import { MANIFEST_KEY } from "@/lib/storage/manifest";
import { createAppRuntime, type AppRuntime } from "@/runtime/app-runtime";
import type { PlatformAdapters } from "@/runtime/platform-adapters";
import { SystemThemeProvider } from "@/theme";

import { browserFiles } from "./fakes/browser-files";
import { createBrowserStorage } from "./fakes/browser-storage";
import { fakeDateTimePicker } from "./fakes/fake-date-time-picker";
import { createFakeNotifications } from "./fakes/fake-notifications";
import { createFakeWidget } from "./fakes/fake-widget";
import { createPreviewSharingAdapters } from "./fakes/preview-sharing-adapters";
import { createPreviewSyncStore } from "./fakes/preview-sync-store";
import { NotificationOverlay } from "./NotificationOverlay";
import { seedScenario } from "./scenarios/seed-scenario";

declare global {
  /** For the browser console, end-to-end tests and benchmarks. */
  var offhandRuntime: AppRuntime | undefined;
}

const adapters = {
  storage: createBrowserStorage(),
  files: browserFiles,
  dateTimePicker: fakeDateTimePicker,
  notifications: createFakeNotifications(),
  widget: createFakeWidget(),
  syncStore: createPreviewSyncStore(),
  sharing: createPreviewSharingAdapters(),
} satisfies PlatformAdapters;

const launchParameters = new URLSearchParams(location.search);

async function isStorageEmpty(): Promise<boolean> {
  const [manifestEntry] = await adapters.storage.multiGet([MANIFEST_KEY]);
  return manifestEntry?.[1] === null;
}

const loadRuntime = cacheSuccess(async () => {
  const [isFirstLaunch, runtime] = await Promise.all([
    isStorageEmpty(),
    createAppRuntime(adapters),
  ]);
  if (isFirstLaunch) await seedScenario(runtime, launchParameters);
  globalThis.offhandRuntime = runtime;
  return runtime;
});

function PreviewApp(): ReactElement {
  return (
    <SystemThemeProvider>
      <AppRoot loadRuntime={loadRuntime} adapters={adapters} />
      <NotificationOverlay notifications={adapters.notifications} />
    </SystemThemeProvider>
  );
}

registerRootComponent(PreviewApp);

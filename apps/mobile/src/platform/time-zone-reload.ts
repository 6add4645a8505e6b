import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

import { subscribeToForeground } from "@/lib/app-state";
import type { RuntimeLoader } from "@/runtime/app-runtime";

/** Hermes keeps the time zone that it started in, so a new zone needs a new JavaScript runtime. */
export function registerTimeZoneReload(loadRuntime: RuntimeLoader): () => void {
  const launchTimeZone = getCalendars()[0].timeZone;
  return subscribeToForeground(() => {
    if (getCalendars()[0].timeZone === launchTimeZone) return;
    loadRuntime()
      .then((runtime) => runtime.database.flushWrites())
      .then(() => reloadAppAsync("The device's time zone changed."))
      // A reload would lose unsaved changes. The next foreground tries again.
      .catch((error: unknown) => console.warn("Cannot reload for the new time zone.", error));
  });
}

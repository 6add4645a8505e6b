import { type Href, router } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/runtime/runtime-context";

/** Opens the route of a tapped notification, including the tap that launched the app. */
export function NotificationNavigator(): null {
  const { store } = useRuntime().reminders;
  const pendingRoute = useStore(store, (state) => state.pendingRoute);

  useEffect(() => {
    if (pendingRoute === null) return;
    store.setState({ pendingRoute: null });
    router.navigate(pendingRoute as Href);
  }, [pendingRoute, store]);

  return null;
}

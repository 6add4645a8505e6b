import { type Href, router } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/runtime/runtime-context";
import { useIsSheetOpen } from "@/screens/shell/use-is-sheet-open";

/** Opens the route of a tapped notification, including the tap that launched the app. */
export function NotificationNavigator(): null {
  const { store } = useRuntime().reminders;
  const pendingRoute = useStore(store, (state) => state.pendingRoute);
  const isSheetOpen = useIsSheetOpen();

  useEffect(() => {
    if (pendingRoute === null) return;
    store.setState({ pendingRoute: null });
    // Above a sheet, iOS would present Task detail as a modal that hides Undo and confirmations.
    if (isSheetOpen) router.dismissAll();
    router.navigate(pendingRoute as Href);
  }, [isSheetOpen, pendingRoute, store]);

  return null;
}

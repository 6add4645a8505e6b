import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { spacing } from "@/theme";

import type { FakeNotifications } from "./fakes/fake-notifications";
import { NotificationCard } from "./NotificationCard";

const DELIVERY_INTERVAL_MS = 500;
const MAX_VISIBLE_COUNT = 3;

/** Stands in for the system's notification banners, newest first. */
export function NotificationOverlay({
  notifications,
}: {
  notifications: FakeNotifications;
}): ReactElement {
  const displayed = useStore(notifications.store, (state) => state.displayed);

  useEffect(() => {
    const timer = setInterval(notifications.deliverDueRequests, DELIVERY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notifications]);

  return (
    <View style={styles.overlay}>
      {displayed
        .slice(-MAX_VISIBLE_COUNT)
        .reverse()
        .map((request) => (
          <NotificationCard key={request.id} notifications={notifications} request={request} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: "center",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
});

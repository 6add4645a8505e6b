import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { getMissingPermission } from "@/lib/reminders/permissions";
import { useRuntime } from "@/runtime/runtime-context";

const PERMISSION_BANNERS = {
  notifications: {
    icon: "notifications-off-outline",
    message: "Notifications are off, so reminders can’t ring.",
    actionLabel: "Turn on",
  },
  exactAlarms: {
    icon: "alarm-outline",
    message: "Reminders can be up to an hour late until you allow alarms.",
    actionLabel: "Allow",
  },
} as const;

/** Explains why reminders cannot ring on time, and offers the fix. Renders nothing if they can. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { reminders } = useRuntime();
  const missingPermission = useStore(reminders.permissions, getMissingPermission);
  const isGranted = useStore(reminders.permissions, (state) => state.notifications === "granted");
  const hasSchedulingFailed = useStore(reminders.store, (state) => state.hasSchedulingFailed);

  if (missingPermission) {
    const { icon, message, actionLabel } = PERMISSION_BANNERS[missingPermission];
    const onPress = () => reminders.requestMissingPermission(missingPermission);
    return <Banner action={{ label: actionLabel, onPress }} icon={icon} message={message} />;
  }
  // iOS can refuse requests while its permission prompt is still open.
  if (!hasSchedulingFailed || !isGranted) return null;
  return (
    <Banner
      action={{ label: "Try again", onPress: reminders.flushPendingWork }}
      icon="alert-circle-outline"
      message="Some reminders couldn’t be set."
      tone="error"
    />
  );
}

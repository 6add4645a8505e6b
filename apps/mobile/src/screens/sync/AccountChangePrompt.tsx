import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { ConfirmationDialog } from "@/components/ConfirmationDialog";
import { useRuntime } from "@/runtime/runtime-context";
import { useIsSheetOpen } from "@/screens/shell/use-is-sheet-open";

import { ACCOUNT_CHANGE_MESSAGE } from "./describe-sync-status";

/** Asks on any screen, so that sync is never paused unnoticed. "Not now" lasts until relaunch. */
export function AccountChangePrompt(): ReactElement | null {
  const { settings, sync } = useRuntime();
  const hasAccountChanged = useStore(sync.status, (status) => status.phase === "account-changed");
  const isSheetOpen = useIsSheetOpen();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!hasAccountChanged || isDismissed || isSheetOpen) return null;

  return (
    <ConfirmationDialog
      actions={[
        { label: "Merge tasks", onPress: sync.acceptAccountChange },
        {
          label: "Turn off sync",
          onPress: () => settings.setState({ iCloudOn: false }),
          variant: "secondary",
        },
      ]}
      cancelLabel="Not now"
      message={ACCOUNT_CHANGE_MESSAGE}
      onCancel={() => setIsDismissed(true)}
      title="iCloud account changed"
    />
  );
}

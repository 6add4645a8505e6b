import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { exportRawStorage } from "@/lib/import-export/export-raw-storage";
import type { StorageReadFailure } from "@/lib/storage/storage-read-error";
import type { PlatformAdapters } from "@/runtime/platform-adapters";

import { MessageScreen } from "./MessageScreen";

const EXPLANATIONS = {
  unreadable: {
    icon: "file-tray-full-outline",
    tone: "error",
    title: "Your tasks can’t be opened",
    message: "Offhand couldn’t read its data on this device. Nothing has been changed or deleted.",
  },
  "newer-format": {
    icon: "arrow-up-circle-outline",
    tone: "defer",
    title: "Update Offhand to continue",
    message: "A newer version saved your tasks. They stay untouched until you update.",
  },
} as const;

type StorageErrorScreenProps = {
  reason: StorageReadFailure;
  adapters: PlatformAdapters;
  /** A successful retry unmounts this screen. */
  onRetry: () => Promise<void>;
};

export function StorageErrorScreen({
  reason,
  adapters,
  onRetry,
}: StorageErrorScreenProps): ReactElement {
  const [pendingAction, setPendingAction] = useState<"retry" | "export" | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function retryLoad(): Promise<void> {
    setPendingAction("retry");
    setError(null);
    await onRetry();
    setError("That didn’t work. Export a copy before you reinstall Offhand.");
    setPendingAction(null);
  }

  async function exportCopy(): Promise<void> {
    setPendingAction("export");
    setError(null);
    await exportRawStorage(adapters).catch(() =>
      setError("The copy couldn’t be made. Restart your device and try again."),
    );
    setPendingAction(null);
  }

  return (
    <MessageScreen {...EXPLANATIONS[reason]}>
      <Button isLoading={pendingAction === "retry"} label="Try again" onPress={retryLoad} />
      <Button
        icon="share-outline"
        isLoading={pendingAction === "export"}
        label="Export a copy"
        onPress={exportCopy}
        variant="secondary"
      />
      {error ? <FieldError message={error} /> : null}
    </MessageScreen>
  );
}

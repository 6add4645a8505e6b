import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import type { StorageReadFailure } from "@/lib/storage/storage-read-error";
import type { PlatformAdapters } from "@/runtime/platform-adapters";

import { ExportCopyButton } from "./ExportCopyButton";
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
  const [retryStatus, setRetryStatus] = useState<"idle" | "pending" | "failed">("idle");

  async function retryLoad(): Promise<void> {
    setRetryStatus("pending");
    await onRetry();
    setRetryStatus("failed");
  }

  return (
    <MessageScreen {...EXPLANATIONS[reason]}>
      <Button isLoading={retryStatus === "pending"} label="Try again" onPress={retryLoad} />
      <ExportCopyButton adapters={adapters} />
      {retryStatus === "failed" && (
        <FieldError message="That didn’t work. Export a copy before you reinstall Offhand." />
      )}
    </MessageScreen>
  );
}

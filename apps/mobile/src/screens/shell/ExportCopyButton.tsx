import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { exportRawStorage } from "@/lib/import-export/export-raw-storage";
import type { PlatformAdapters } from "@/runtime/platform-adapters";

/** Exports storage that cannot be read. It takes `adapters` because there may be no runtime. */
export function ExportCopyButton({ adapters }: { adapters: PlatformAdapters }): ReactElement {
  const [status, setStatus] = useState<"idle" | "pending" | "failed">("idle");

  async function exportCopy(): Promise<void> {
    setStatus("pending");
    try {
      await exportRawStorage(adapters);
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
  }

  return (
    <>
      <Button
        icon="share-outline"
        isLoading={status === "pending"}
        label="Export a copy"
        onPress={exportCopy}
        variant="secondary"
      />
      {status === "failed" && (
        <FieldError message="The copy couldn’t be made. Restart your device and try again." />
      )}
    </>
  );
}

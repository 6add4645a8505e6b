import { useState, type ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { Sheet } from "@/components/Sheet";
import { Spinner } from "@/components/Spinner";
import { useAnnouncement } from "@/components/use-announcement";
import { createExportFile, type ExportFormat } from "@/lib/import-export/export-data";
import { StorageReadError } from "@/lib/storage/storage-read-error";
import { useRuntime } from "@/runtime/runtime-context";
import { ExportCopyButton } from "@/screens/shell/ExportCopyButton";
import { goBack } from "@/screens/shell/navigation";

const EXPORT_OPTIONS = [
  {
    format: "backup",
    icon: "archive-outline",
    label: "Backup",
    subtitle: "A complete copy that you can import",
  },
  {
    format: "csv",
    icon: "grid-outline",
    label: "Spreadsheet",
    subtitle: "A CSV file with one row for each task",
  },
] as const;

const FAILURE_MESSAGES = {
  read: "Your history couldn’t be read. You can still export a copy of everything on this device.",
  write: "The file couldn’t be created. Check that this device has free space, then try again.",
};

export function ExportSheet(): ReactElement {
  const runtime = useRuntime();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const [failure, setFailure] = useState<"read" | "write" | null>(null);
  useAnnouncement(failure && FAILURE_MESSAGES[failure]);

  async function shareExport(format: ExportFormat): Promise<void> {
    if (pendingFormat) return;
    setPendingFormat(format);
    setFailure(null);
    try {
      await runtime.adapters.files.shareFile(await createExportFile(runtime, format));
    } catch (error) {
      setFailure(error instanceof StorageReadError ? "read" : "write");
    }
    setPendingFormat(null);
  }

  return (
    <Sheet title="Export" subtitle="Your list and your history" onClose={goBack}>
      {failure && (
        <Banner icon="alert-circle-outline" tone="error" message={FAILURE_MESSAGES[failure]} />
      )}
      {failure === "read" && <ExportCopyButton adapters={runtime.adapters} />}
      <Card variant="inset">
        {EXPORT_OPTIONS.map(({ format, ...row }) => (
          <CardRow
            key={format}
            {...row}
            trailing={format === pendingFormat && <Spinner label="Preparing the file" />}
            onPress={() => void shareExport(format)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { CardRow } from "@/components/CardRow";
import { describeRequestError } from "@/lib/sharing/account/describe-request-error";
import { useRuntime } from "@/runtime/runtime-context";

export function DataExportRow(): ReactElement {
  const { sharing, adapters } = useRuntime();
  const dataExport = useMutation({
    async mutationFn() {
      const text = await sharing.account.exportData();
      await adapters.files.shareFile({
        name: "offhand-account.json",
        mimeType: "application/json",
        text,
      });
    },
  });
  const progress = dataExport.isPending
    ? "Preparing your file…"
    : "What the sharing service stores about you";

  return (
    <CardRow
      icon="download-outline"
      label="Export account data"
      onPress={dataExport.isPending ? undefined : () => dataExport.mutate()}
      subtitle={describeRequestError(dataExport.error) ?? progress}
      subtitleColor={dataExport.isError ? "error" : undefined}
    />
  );
}

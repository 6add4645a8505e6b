import { useState } from "react";

import type { ImportContents } from "@/lib/import-export/import-contents";
import { ImportError } from "@/lib/import-export/import-error";
import { applyImport, previewImport, type ImportCounts } from "@/lib/import-export/merge-import";
import { readImportFile } from "@/lib/import-export/read-import-file";
import { StorageReadError } from "@/lib/storage/storage-read-error";
import { useRuntime } from "@/runtime/runtime-context";

export type ImportSummary = { fileName: string; contents: ImportContents; counts: ImportCounts };

type ImportState =
  | { step: "choose"; errorMessage?: string }
  | { step: "read" }
  | { step: "preview"; summary: ImportSummary }
  | { step: "save"; progress: number }
  | { step: "result"; summary: ImportSummary };

export type ImportFlow = {
  state: ImportState;
  chooseFile: () => Promise<void>;
  confirmImport: (summary: ImportSummary) => Promise<void>;
};

const SAVE_ERROR_MESSAGE =
  "Not every task could be saved. Free up some space, then import the same file again to add the rest.";

export function useImport(): ImportFlow {
  const runtime = useRuntime();
  const [state, setState] = useState<ImportState>({ step: "choose" });

  async function chooseFile(): Promise<void> {
    try {
      const file = await runtime.adapters.files.pickFile();
      if (!file) return;
      setState({ step: "read" });
      const contents = await readImportFile(file, new Date());
      const counts = await previewImport(runtime, contents);
      setState({ step: "preview", summary: { fileName: file.name, contents, counts } });
    } catch (error) {
      setState({ step: "choose", errorMessage: describeReadError(error) });
    }
  }

  async function confirmImport(summary: ImportSummary): Promise<void> {
    const showProgress = (progress: number): void => setState({ step: "save", progress });
    showProgress(0);
    try {
      await applyImport(runtime, summary.contents, showProgress);
      setState({ step: "result", summary });
    } catch {
      setState({ step: "choose", errorMessage: SAVE_ERROR_MESSAGE });
    }
  }

  return { state, chooseFile, confirmImport };
}

function describeReadError(error: unknown): string {
  if (error instanceof ImportError) return error.message;
  if (error instanceof StorageReadError) {
    return "Your history couldn’t be read, so nothing was imported. Try again.";
  }
  return "That file couldn’t be opened. Check that it’s downloaded to this device, then try again.";
}

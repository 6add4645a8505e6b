import type { ReactElement } from "react";

import { ProgressBar } from "@/components/ProgressBar";

import { ImportHeadline } from "./ImportHeadline";

export function ImportProgress({ progress }: { progress: number }): ReactElement {
  return (
    <ImportHeadline
      icon="download-outline"
      title="Importing…"
      detail={`${Math.round(progress * 100)}% saved`}
    >
      <ProgressBar label="Import progress" progress={progress} />
    </ImportHeadline>
  );
}

import type { ReactElement } from "react";

import { ConfirmationDialog } from "@/components/ConfirmationDialog";
import type { Schedule } from "@/lib/tasks/scheduling";

type ScopeDialogProps = { onChoose: (scope: Schedule["scope"]) => void; onCancel: () => void };

/** Asks whether a repeating task's new date applies to this occurrence or to the series. */
export function ScopeDialog({ onChoose, onCancel }: ScopeDialogProps): ReactElement {
  return (
    <ConfirmationDialog
      actions={[
        { label: "This time", onPress: () => onChoose("occurrence") },
        { label: "Every time", variant: "secondary", onPress: () => onChoose("series") },
      ]}
      message="Move it just this time, or from now on?"
      onCancel={onCancel}
      title="This task repeats"
    />
  );
}

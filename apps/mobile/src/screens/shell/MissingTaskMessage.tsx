import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";

export function MissingTaskMessage(): ReactElement {
  return (
    <EmptyState
      icon="file-tray-outline"
      message="It was deleted or moved to History, perhaps on another device."
      title="This task is gone"
    />
  );
}

import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";

export function EmptyList(): ReactElement {
  return (
    <EmptyState
      icon="arrow-down"
      message="Pull further, until + turns into ∞, to add several in a row."
      title="Pull down to add a task"
    />
  );
}

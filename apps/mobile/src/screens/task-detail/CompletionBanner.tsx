import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { formatDueAt } from "@/lib/dates/format";
import { type Instant, toLocalDateTime } from "@/lib/dates/local-date";
import { useRuntime } from "@/runtime/runtime-context";

export function CompletionBanner({ completedAt }: { completedAt: Instant }): ReactElement {
  const today = useStore(useRuntime().clock, (state) => state.today);
  const completionTime = formatDueAt(toLocalDateTime(new Date(completedAt)), true, today);
  return <Banner icon="checkmark-circle" message={`Done · ${completionTime}`} tone="primary" />;
}

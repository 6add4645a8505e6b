import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { formatDueAtInSentence } from "@/lib/dates/format";
import { type Instant, toLocalDateTime } from "@/lib/dates/local-date";
import { useRuntime } from "@/runtime/runtime-context";

export function CompletionBanner({ completedAt }: { completedAt: Instant }): ReactElement {
  const today = useStore(useRuntime().clock, (state) => state.today);
  const completionTime = formatDueAtInSentence(toLocalDateTime(new Date(completedAt)), true, today);
  return <Banner icon="checkmark-circle" message={`Completed ${completionTime}`} tone="primary" />;
}

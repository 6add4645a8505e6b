import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { formatDueAtInSentence } from "@/lib/dates/format";
import { type Instant, toLocalDateTime } from "@/lib/dates/local-date";
import { useToday } from "@/runtime/use-today";

export function CompletionBanner({ completedAt }: { completedAt: Instant }): ReactElement {
  const today = useToday();
  const completionTime = formatDueAtInSentence(toLocalDateTime(new Date(completedAt)), true, today);
  return <Banner icon="checkmark-circle" message={`Completed ${completionTime}`} tone="primary" />;
}

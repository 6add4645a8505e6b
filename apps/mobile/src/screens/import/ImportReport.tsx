import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { Icon } from "@/components/Icon";
import { SectionLabel } from "@/components/SectionLabel";
import type { SkippedItem } from "@/lib/import-export/import-contents";
import { shortenTitle } from "@/lib/tasks/text";

import type { ImportSummary } from "./use-import";

const MAX_LABELS_PER_REASON = 5;

export function ImportReport({ summary }: { summary: ImportSummary }): ReactElement {
  const { addedCount, updatedCount, unchangedCount } = summary.counts;
  const { skippedItems, scheduleInNoteCount = 0 } = summary.contents;
  const countRows = [
    { icon: "add-circle-outline", label: "New", count: addedCount } as const,
    { icon: "refresh-outline", label: "Newer in the file", count: updatedCount } as const,
    { icon: "checkmark-done-outline", label: "Already here", count: unchangedCount } as const,
    {
      icon: "calendar-outline",
      label: "Unclear date or repeat",
      subtitle: "Kept in the task’s note",
      count: scheduleInNoteCount,
    } as const,
  ].filter((row) => row.count > 0);
  const skipReasons = [...new Set(skippedItems.map((item) => item.reason))];

  return (
    <>
      {countRows.length > 0 && (
        <Card>
          {countRows.map(({ count, ...row }) => (
            <CardRow key={row.label} {...row} value={count.toLocaleString()} />
          ))}
        </Card>
      )}
      {skippedItems.length > 0 && (
        <>
          <SectionLabel>{`Skipped · ${skippedItems.length.toLocaleString()}`}</SectionLabel>
          <Card>
            {skipReasons.map((reason) => (
              <CardRow
                key={reason}
                leading={<Icon color="defer" name="alert-circle-outline" />}
                label={listLabels(skippedItems.filter((item) => item.reason === reason))}
                subtitle={reason}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

function listLabels(items: SkippedItem[]): string {
  const labels = items.slice(0, MAX_LABELS_PER_REASON).map((item) => shortenTitle(item.label));
  const otherCount = items.length - labels.length;
  return labels.join(", ") + (otherCount > 0 ? ` and ${otherCount.toLocaleString()} more` : "");
}

import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { SectionLabel } from "@/components/SectionLabel";
import { getFirstName } from "@/lib/sharing/people/names";
import type { Task } from "@/lib/tasks/model";
import { isOpen } from "@/lib/tasks/queries";
import type { ShareState } from "@/lib/tasks/share-state";

import { CardAvatar } from "./CardAvatar";
import { DelegationRows } from "./DelegationRows";

function describeReceivedTask(task: Task, share: ShareState): string {
  const name = getFirstName(share.personName);
  if (share.status === "cancelled") return `${name} cancelled it. It’s yours to keep or delete.`;
  if (share.status === "declined") return "Declined, so it’s no longer shared.";
  if (share.error) return share.error;
  if (isOpen(task)) return `${name} will know when you finish or delete it.`;
  return share.status === "done" ? `${name} knows it’s done.` : `${name} will be told it’s done.`;
}

/** Describes the share of a task that is not, or no longer, delegated. */
function describeOutcome(task: Task, share: ShareState): string | null {
  if (share.role === "recipient") return describeReceivedTask(task, share);
  if (share.status === "declined") return "Declined this task, so it’s back with you.";
  return share.status === "done" ? "Finished this task." : null;
}

export function TaskSharingCard({ task }: { task: Task }): ReactElement | null {
  const { share } = task;
  const isDelegated = task.state === "delegated";
  const outcome = share && !isDelegated ? describeOutcome(task, share) : null;
  if (!isDelegated && !outcome) return null;

  return (
    <>
      <SectionLabel>Sharing</SectionLabel>
      <Card testID="sharing-card">
        {share && outcome ? (
          <CardRow
            label={share.role === "recipient" ? `From ${share.personName}` : share.personName}
            leading={<CardAvatar name={share.personName} />}
            subtitle={outcome}
          />
        ) : (
          <DelegationRows task={task} />
        )}
      </Card>
    </>
  );
}

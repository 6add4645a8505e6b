import { router } from "expo-router";
import type { ReactElement } from "react";

import { CardRow } from "@/components/CardRow";
import { Chip } from "@/components/Chip";
import { UNKNOWN_NAME } from "@/lib/sharing/people/names";
import type { Task } from "@/lib/tasks/model";
import { useRuntime } from "@/runtime/runtime-context";
import { useSession } from "@/screens/account/use-session";
import { useDelegate } from "@/screens/shell/use-delegate";
import { useIsLargeText } from "@/theme";

import { CardAvatar } from "./CardAvatar";
import { DELIVERY_CHIPS, type DeliveryStatus, getDeliveryStatus } from "./delivery-status";
import { RemindRow } from "./RemindRow";

const STATUS_DESCRIPTIONS: Record<DeliveryStatus, string> = {
  unshared: "Only on your list",
  failed: "Couldn’t be sent",
  queued: "Waiting to be sent",
  pending: "Hasn’t answered yet",
  accepted: "Working on it",
  done: "Finished this task",
};

export function DelegationRows({ task }: { task: Task }): ReactElement {
  const { sharing } = useRuntime();
  const { user } = useSession();
  const isLargeText = useIsLargeText();
  const person = useDelegate(task);
  const { share } = task;
  const name = person?.displayName ?? share?.personName ?? UNKNOWN_NAME;
  const status = getDeliveryStatus(task);
  const description =
    share?.status === "unmatched" ? "Isn’t on Offhand" : STATUS_DESCRIPTIONS[status];
  const isUnsent = status === "unshared" || status === "failed";
  const canResend = isUnsent && Boolean(person?.phoneE164 ?? person?.email);
  const canRemind =
    (status === "pending" || status === "accepted") && share?.accountId === user?.id;

  return (
    <>
      <CardRow
        label={name}
        leading={<CardAvatar name={name} />}
        subtitle={share?.error ?? description}
        subtitleColor={share?.error ? "error" : undefined}
        trailing={status !== "unshared" && !isLargeText && <Chip {...DELIVERY_CHIPS[status]} />}
      />
      {share && canRemind && <RemindRow share={share} />}
      {isUnsent && (
        <CardRow
          actionColor="primary"
          icon="chatbubble-outline"
          label="Send as text"
          onPress={() => sharing.shareTaskAsText(task.id)}
        />
      )}
      {canResend && user && (
        <CardRow
          actionColor="primary"
          icon="paper-plane-outline"
          label={share ? "Try again" : "Send with Offhand"}
          onPress={() => sharing.resendTask(task.id)}
        />
      )}
      {canResend && !user && (
        <CardRow
          actionColor="primary"
          icon="log-in-outline"
          label="Sign in to send it directly"
          onPress={() => router.navigate("/sign-in")}
        />
      )}
      <CardRow
        actionColor="primary"
        icon="arrow-undo-outline"
        label="Take it back"
        onPress={() => sharing.revokeDelegation(task.id)}
      />
    </>
  );
}

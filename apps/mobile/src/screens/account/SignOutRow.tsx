import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { CardRow } from "@/components/CardRow";
import { ConfirmationDialog } from "@/components/ConfirmationDialog";
import { formatCount } from "@/components/format-count";
import { useRuntime } from "@/runtime/runtime-context";
import { goBack } from "@/screens/shell/navigation";

export function SignOutRow({ accountId }: { accountId: string }): ReactElement {
  const { account, queue } = useRuntime().sharing;
  const [unsentCount, setUnsentCount] = useState(0);
  const { mutate } = useMutation({ mutationFn: account.signOut });

  function signOut(): void {
    setUnsentCount(0);
    mutate(undefined, { onSuccess: goBack });
  }

  function requestSignOut(): void {
    const entryCount = queue.listEntries(accountId).length;
    if (entryCount > 0) setUnsentCount(entryCount);
    else signOut();
  }

  return (
    <>
      <CardRow
        actionColor="primary"
        icon="log-out-outline"
        label="Sign out"
        onPress={requestSignOut}
      />
      {unsentCount > 0 && (
        <ConfirmationDialog
          actions={[{ label: "Sign out anyway", variant: "destructive", onPress: signOut }]}
          message={`Changes to ${formatCount(unsentCount, "shared task")} are still waiting to be sent. Your tasks stay on this device.`}
          onCancel={() => setUnsentCount(0)}
          title="Sign out without sending?"
        />
      )}
    </>
  );
}

import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { CardRow } from "@/components/CardRow";
import { ConfirmationDialog } from "@/components/ConfirmationDialog";
import type { IconName } from "@/components/Icon";
import { describeRequestError } from "@/lib/sharing/account/describe-request-error";

type ConfirmedActionRowProps = {
  icon: IconName;
  /** Names both the row and the dialog's confirming button. */
  label: string;
  title: string;
  message: string;
  successMessage?: string;
  isDestructive?: boolean;
  performAction: () => Promise<void>;
  onSuccess?: () => void;
};

/** A row that asks before it sends a request. A failure is shown in the dialog. */
export function ConfirmedActionRow({
  icon,
  label,
  title,
  message,
  successMessage,
  isDestructive = false,
  performAction,
  onSuccess,
}: ConfirmedActionRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useMutation({
    mutationFn: performAction,
    onSuccess: () => setIsConfirming(false),
  });

  function openDialog(): void {
    action.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <CardRow
        actionColor={isDestructive ? "error" : "primary"}
        icon={icon}
        label={label}
        onPress={openDialog}
        subtitle={action.isSuccess ? successMessage : undefined}
      />
      {isConfirming && (
        <ConfirmationDialog
          actions={[
            {
              label,
              variant: isDestructive ? "destructive" : "primary",
              isLoading: action.isPending,
              onPress: () => action.mutate(undefined, { onSuccess }),
            },
          ]}
          error={describeRequestError(action.error)}
          message={message}
          onCancel={() => setIsConfirming(false)}
          title={title}
        />
      )}
    </>
  );
}

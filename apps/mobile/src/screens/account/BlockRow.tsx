import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { CardRow } from "@/components/CardRow";
import { describeRequestError } from "@/lib/sharing/account/describe-request-error";
import { UNKNOWN_NAME } from "@/lib/sharing/people/names";
import type { Block } from "@/lib/sharing/types";
import { useRuntime } from "@/runtime/runtime-context";
import { CardAvatar } from "@/screens/sharing/CardAvatar";
import { useIsLargeText } from "@/theme";

type BlockRowProps = { block: Block; onUnblocked: () => Promise<unknown> };

export function BlockRow({ block, onUnblocked }: BlockRowProps): ReactElement {
  const { account } = useRuntime().sharing;
  const isLargeText = useIsLargeText();
  const removal = useMutation({ mutationFn: account.unblockUser, onSuccess: onUnblocked });
  const name = block.displayName ?? UNKNOWN_NAME;
  const button = (
    <Button
      aria-label={`Unblock ${name}`}
      isLoading={removal.isPending}
      label="Unblock"
      onPress={() => removal.mutate(block.userId)}
      size="small"
      variant="secondary"
    />
  );

  return (
    <CardRow
      label={name}
      leading={<CardAvatar name={name} />}
      subtitle={describeRequestError(removal.error) ?? undefined}
      subtitleColor="error"
      trailing={!isLargeText && button}
    >
      {isLargeText && button}
    </CardRow>
  );
}

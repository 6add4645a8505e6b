import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { ConfirmationDialog } from "@/components/ConfirmationDialog";
import { Sheet } from "@/components/Sheet";
import { describeRequestError } from "@/lib/sharing/account/describe-request-error";
import { getFirstName, getSenderName } from "@/lib/sharing/people/names";
import type { Share } from "@/lib/sharing/types";
import { useRuntime } from "@/runtime/runtime-context";
import { goBack } from "@/screens/shell/navigation";
import { spacing } from "@/theme";

import { IncomingTaskSummary } from "./IncomingTaskSummary";
import { MissingShareSheet } from "./MissingShareSheet";
import { useInboxCommands } from "./use-inbox-commands";

export function IncomingTaskSheet({ shareId }: { shareId: string }): ReactElement {
  const { sharing } = useRuntime();
  const commands = useInboxCommands();
  const inboxShare = useStore(sharing.inbox.store, (state) =>
    state.shares.find(({ id }) => id === shareId),
  );
  // Stays on screen during the exit transition, after it has left the Inbox.
  const [answeredShare, setAnsweredShare] = useState<Share>();
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const block = useMutation({
    async mutationFn({ fromUserId }: Share) {
      await sharing.account.blockUser(fromUserId);
      await sharing.refreshShares();
    },
    onSuccess: () => setIsConfirmingBlock(false),
  });
  const share = inboxShare ?? answeredShare ?? block.variables;

  if (!share) return <MissingShareSheet />;

  const senderName = getSenderName(share);
  const answerShare = (command: (share: Share) => void): void => {
    setAnsweredShare(share);
    command(share);
    goBack();
  };

  return (
    <Sheet
      footer={
        <View style={styles.answers}>
          <Button
            label="Decline"
            onPress={() => answerShare(commands.declineShare)}
            style={styles.answer}
            variant="neutral"
          />
          <Button
            label="Accept"
            onPress={() => answerShare(commands.acceptShare)}
            style={styles.answer}
          />
        </View>
      }
      onClose={goBack}
      title="A task for you"
    >
      <IncomingTaskSummary onBlock={() => setIsConfirmingBlock(true)} share={share} />
      {isConfirmingBlock && (
        <ConfirmationDialog
          actions={[
            {
              label: "Block",
              variant: "destructive",
              isLoading: block.isPending,
              onPress: () => block.mutate(share, { onSuccess: goBack }),
            },
          ]}
          error={describeRequestError(block.error)}
          message={`This declines ${getFirstName(senderName)}’s tasks in your Inbox and stops new ones. You can unblock in Settings.`}
          onCancel={() => setIsConfirmingBlock(false)}
          title={`Block ${senderName}?`}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  answer: { flexGrow: 1 },
});

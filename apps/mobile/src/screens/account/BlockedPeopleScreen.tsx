import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { screenStyles } from "@/components/screen-styles";
import { Spinner } from "@/components/Spinner";
import { StackScreen } from "@/components/StackScreen";
import { Text } from "@/components/Text";
import { describeRequestError } from "@/lib/sharing/account/describe-request-error";
import { useRuntime } from "@/runtime/runtime-context";
import { goBack } from "@/screens/shell/navigation";
import { spacing } from "@/theme";

import { BlockRow } from "./BlockRow";
import { useSession } from "./use-session";

export function BlockedPeopleScreen(): ReactElement {
  const { user, isExpired } = useSession();
  if (!user || isExpired) return <Redirect href="/sign-in" />;
  return (
    <StackScreen onBack={goBack} title="Blocked people">
      <BlockList />
    </StackScreen>
  );
}

function BlockList(): ReactElement {
  const { account } = useRuntime().sharing;
  const {
    data: blocks,
    error,
    refetch,
  } = useQuery({ queryKey: ["blocks"], queryFn: account.listBlocks });
  const errorMessage = describeRequestError(error);

  if (errorMessage) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message={errorMessage}
        title="Couldn’t load the list"
        tone="error"
      >
        <Button label="Try again" onPress={() => refetch()} />
      </EmptyState>
    );
  }
  if (!blocks) return <Spinner label="Loading" style={screenStyles.fill} />;
  if (blocks.length === 0) {
    return (
      <EmptyState
        icon="ban-outline"
        message="To block someone, open a task they sent in your Inbox."
        title="Nobody is blocked"
      />
    );
  }
  return (
    <>
      <Text color="textSecondary" style={styles.explanation} variant="callout">
        They can’t send you tasks or reminders.
      </Text>
      <Card>
        {blocks.map((block) => (
          <BlockRow block={block} key={block.userId} onUnblocked={() => refetch()} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
});

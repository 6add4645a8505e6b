import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { EmptyState } from "@/components/EmptyState";
import { screenStyles } from "@/components/screen-styles";
import { StackScreen } from "@/components/StackScreen";
import { Text } from "@/components/Text";
import { describeRequestError } from "@/lib/sharing/account/describe-request-error";
import { UNKNOWN_NAME } from "@/lib/sharing/people/names";
import type { Block } from "@/lib/sharing/types";
import { useRuntime } from "@/runtime/runtime-context";
import { CardAvatar } from "@/screens/sharing/CardAvatar";
import { goBack } from "@/screens/shell/navigation";
import { spacing, useIsLargeText, useTheme } from "@/theme";

import { useSession } from "./use-session";

const BLOCKS_QUERY_KEY = ["blocks"];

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
  const { colors } = useTheme();
  const { account } = useRuntime().sharing;
  const {
    data: blocks,
    error,
    refetch,
  } = useQuery({ queryKey: BLOCKS_QUERY_KEY, queryFn: account.listBlocks });
  const errorMessage = describeRequestError(error);

  if (errorMessage) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message={errorMessage}
        title="Couldn’t load the list"
        tone="neutral"
      >
        <Button label="Try again" onPress={() => refetch()} />
      </EmptyState>
    );
  }
  if (!blocks) {
    return (
      <ActivityIndicator aria-label="Loading" color={colors.primary} style={screenStyles.fill} />
    );
  }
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
          <BlockRow block={block} key={block.userId} />
        ))}
      </Card>
    </>
  );
}

function BlockRow({ block }: { block: Block }): ReactElement {
  const { account } = useRuntime().sharing;
  const isLargeText = useIsLargeText();
  const queryClient = useQueryClient();
  const removal = useMutation({
    mutationFn: account.unblockUser,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: BLOCKS_QUERY_KEY }),
  });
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

const styles = StyleSheet.create({
  explanation: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
});

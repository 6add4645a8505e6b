import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import type { SessionState } from "@/lib/sharing/account/session";
import { formatUserIdentifier } from "@/lib/sharing/people/identifiers";
import { sizes, spacing, useIsLargeText } from "@/theme";

import { useSession } from "./use-session";

function describeSession({ user, isExpired }: SessionState): { title: string; subtitle: string } {
  if (!user) return { title: "Sign in to share", subtitle: "Send tasks to other people" };
  if (isExpired)
    return { title: "Sign in again", subtitle: "You were signed out, so sharing is paused" };
  return {
    title: user.displayName ?? "Add your name",
    subtitle: `Sharing as ${formatUserIdentifier(user)}`,
  };
}

export function AccountCard(): ReactElement {
  const session = useSession();
  const isLargeText = useIsLargeText();
  const { title, subtitle } = describeSession(session);
  return (
    <Card>
      <Pressable
        aria-label={`${title}, ${subtitle}`}
        feedback="highlight"
        onPress={() => router.navigate(session.user ? "/account" : "/sign-in")}
        style={styles.row}
      >
        {!isLargeText && <Avatar name={session.user?.displayName ?? ""} size={sizes.touchTarget} />}
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          <Text color={session.isExpired ? "defer" : "textSecondary"} variant="metadata">
            {subtitle}
          </Text>
        </View>
        <Icon color="outline" name="chevron-forward" size={16} />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});

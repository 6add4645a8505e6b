import type { ComponentProps, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { spacing } from "@/theme";

/** A full-screen message. It needs no provider of `AppShell`, so it also renders in its place. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Screen backgroundColor="surface">
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: spacing.xxxl },
});

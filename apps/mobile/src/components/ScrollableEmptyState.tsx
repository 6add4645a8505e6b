import type { ComponentProps, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { EmptyState } from "./EmptyState";

/** An `EmptyState` that scrolls when large text makes it taller than its parent. */
export function ScrollableEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xxxl },
});

import type { ComponentProps, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "@/components/EmptyState";

/** An `EmptyState` that scrolls when large text makes it taller than the screen. */
export function HistoryMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

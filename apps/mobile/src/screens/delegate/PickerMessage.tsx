import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { Text } from "@/components/Text";
import { spacing } from "@/theme";

type PickerMessageProps = { icon: IconName; title: string; message: string; children?: ReactNode };

/** An empty state that is short enough to leave the row below it visible on a small phone. */
export function PickerMessage({
  icon,
  title,
  message,
  children,
}: PickerMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} size={56} tone="delegate" />
      <View style={styles.texts}>
        <Text align="center" role="heading" variant="section">
          {title}
        </Text>
        <Text align="center" color="textSecondary" variant="callout">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.lg },
  texts: { maxWidth: 300, gap: spacing.xs },
});

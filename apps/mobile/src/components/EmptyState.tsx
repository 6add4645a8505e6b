import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/theme";

import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons below the message. */
  children?: ReactNode;
};

/** Fills its parent, with the content slightly above the center. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.topSpacer} />
      <IconCircle icon={icon} size={72} tone={tone} />
      <View style={styles.texts}>
        <Text align="center" role="heading" variant="sheetTitle">
          {title}
        </Text>
        {message ? (
          <Text align="center" color="textSecondary" variant="callout">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
      <View style={styles.bottomSpacer} />
    </View>
  );
}

const CONTENT_MAX_WIDTH = 310;

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", padding: spacing.xxl },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
  texts: { maxWidth: CONTENT_MAX_WIDTH, gap: spacing.sm, marginTop: spacing.xl },
  actions: { width: "100%", maxWidth: CONTENT_MAX_WIDTH, gap: spacing.sm, marginTop: spacing.xxl },
});
